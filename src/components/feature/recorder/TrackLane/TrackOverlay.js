import {useSelector} from 'react-redux';
import {hasClips} from '../../../../domain/recorder/project';
import {
  selectActivePunchRegion,
  selectRecording,
} from '../../../../stores/slices/recorder/selectors';
import {Text} from '../../../common';
import RegionOverlay from '../../timeline/RegionOverlay';
import GrowingTake from './GrowingTake';

/** What a lane shows over its waveform: the take under way, the punch region, or a hint. */
const TrackOverlay = ({track, isArmed, view, width}) => {
  const punchRegion = useSelector(selectActivePunchRegion);
  const take = useSelector(state =>
    selectRecording(state)?.takes?.find(({trackId}) => trackId === track.id),
  );
  return (
    <>
      {take && width > 0 && (
        <GrowingTake
          key={take.id}
          trackIndex={track.index}
          startFrame={take.startSample}
          endFrame={punchRegion?.endFrame ?? Infinity}
          view={view}
          width={width}
        />
      )}
      {isArmed && punchRegion && (
        <RegionOverlay kind="punch" region={punchRegion} view={view} />
      )}
      {!take && !hasClips(track) && (
        <Text variant="caption" isCentered>
          {isArmed ? 'Tap Record and sing' : 'Arm this track to record on it'}
        </Text>
      )}
    </>
  );
};

export default TrackOverlay;
