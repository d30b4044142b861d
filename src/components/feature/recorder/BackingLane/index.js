import {memo, useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {createFileExcerpt} from '../../../../domain/recorder/clips';
import {
  getBackingFrameCount,
  isSilenced,
} from '../../../../domain/recorder/project';
import {backingTrackChanged} from '../../../../stores/slices/recorder';
import {
  selectProject,
  selectTracks,
} from '../../../../stores/slices/recorder/selectors';
import {IconBadge} from '../../../common';
import {formatVolume} from '../../../common/Slider/mixControls';
import BackingControls from '../../backing/BackingControls';
import Lane from '../Lane';
import LaneSwitch from '../Lane/LaneSwitch';
import {LANE_BUTTON_SIZE} from '../Lane/style';
import styles from './style';

const BackingLane = ({backingTrack, view, isExpanded, onExpand}) => {
  const dispatch = useDispatch();
  const {id, name, localPath, volume, voiceCancelled} = backingTrack;
  const frameCount = useSelector(state =>
    getBackingFrameCount(selectProject(state)),
  );
  const isBackingSilenced = useSelector(state =>
    isSilenced(backingTrack, selectTracks(state)),
  );
  const clips = useMemo(
    () =>
      createFileExcerpt(localPath, frameCount).clips.map(clip => ({
        ...clip,
        id,
      })),
    [id, localPath, frameCount],
  );

  return (
    <Lane
      name={name}
      summary={`Backing · ${formatVolume(volume)}${voiceCancelled ? ' · No voice' : ''}`}
      leading={
        <IconBadge icon="music" size={LANE_BUTTON_SIZE} style={styles.badge} />
      }
      trailing={
        <LaneSwitch
          letter="M"
          label={`Mute ${name}`}
          value={backingTrack.mute}
          onChange={mute => dispatch(backingTrackChanged({mute}))}
        />
      }
      clips={clips}
      view={view}
      color="textMuted"
      isSilenced={isBackingSilenced}
      isExpanded={isExpanded}
      onToggleExpanded={() => onExpand(isExpanded ? null : id)}>
      {isExpanded && <BackingControls backingTrack={backingTrack} />}
    </Lane>
  );
};

export default memo(BackingLane);
