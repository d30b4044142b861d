import compact from 'lodash/compact';
import {memo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {isSilenced} from '../../../../domain/recorder/project';
import {trackChanged} from '../../../../stores/slices/recorder';
import {
  selectArmableChannelCount,
  selectArmedInput,
  selectIsRecording,
  selectTracks,
} from '../../../../stores/slices/recorder/selectors';
import {toggleArm} from '../../../../stores/slices/recorder/trackThunks';
import {formatPan, formatVolume} from '../../../common/Slider/mixControls';
import Lane from '../Lane';
import LaneSwitch from '../Lane/LaneSwitch';
import ArmSwitch from './ArmSwitch';
import TrackControls from './TrackControls';
import TrackMeter from './TrackMeter';
import TrackOverlay from './TrackOverlay';

const summarizeTrack = (track, input, channelCount) =>
  compact([
    track.frozen && 'Frozen',
    input && channelCount > 1 && `In ${input.channelIndex + 1}`,
    formatVolume(track.volume),
    formatPan(track.pan),
  ]).join(' · ');

const TrackLane = ({track, view, isExpanded, onExpand}) => {
  const dispatch = useDispatch();
  const input = useSelector(state => selectArmedInput(state, track.id));
  const channelCount = useSelector(selectArmableChannelCount);
  const isRecording = useSelector(selectIsRecording);
  const isTrackSilenced = useSelector(state =>
    isSilenced(track, selectTracks(state)),
  );
  const changeTrack = changes =>
    dispatch(trackChanged({trackId: track.id, ...changes}));

  return (
    <Lane
      name={track.name}
      summary={summarizeTrack(track, input, channelCount)}
      leading={
        <ArmSwitch
          label={`Arm ${track.name}`}
          isArmed={Boolean(input)}
          disabled={isRecording && !input}
          onPress={() => dispatch(toggleArm(track.id))}
        />
      }
      trailing={
        <>
          <LaneSwitch
            letter="M"
            label={`Mute ${track.name}`}
            value={track.mute}
            onChange={mute => changeTrack({mute})}
          />
          <LaneSwitch
            letter="S"
            label={`Solo ${track.name}`}
            value={track.solo}
            onChange={solo => changeTrack({solo})}
          />
        </>
      }
      clips={track.clips}
      view={view}
      color="accentLight"
      isSilenced={isTrackSilenced}
      isExpanded={isExpanded}
      onToggleExpanded={() => onExpand(isExpanded ? null : track.id)}
      renderOverlay={width => (
        <TrackOverlay
          track={track}
          isArmed={Boolean(input)}
          view={view}
          width={width}
        />
      )}>
      {input && <TrackMeter track={track} />}
      {isExpanded && (
        <TrackControls track={track} input={input} onChange={changeTrack} />
      )}
    </Lane>
  );
};

export default memo(TrackLane);
