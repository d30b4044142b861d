import compact from 'lodash/compact';
import {useDispatch, useSelector} from 'react-redux';
import {hasClips} from '../../../../domain/recorder/project';
import useDialogs from '../../../../hooks/useDialogs';
import {trackChanged} from '../../../../stores/slices/recorder';
import {clearTrack} from '../../../../stores/slices/recorder/editThunks';
import {
  selectIsRecording,
  selectTracks,
} from '../../../../stores/slices/recorder/selectors';
import {deleteTrack} from '../../../../stores/slices/recorder/trackThunks';
import ActionMenu from '../ActionMenu';

const TrackMenu = ({track}) => {
  const dispatch = useDispatch();
  const {confirmAction, promptName} = useDialogs();
  const isRecording = useSelector(selectIsRecording);
  const hasOtherTracks = useSelector(state => selectTracks(state).length > 1);

  const promptRename = async () => {
    const name = await promptName({
      title: 'Rename track',
      initialName: track.name,
    });
    if (name) {
      dispatch(trackChanged({trackId: track.id, name}));
    }
  };

  const confirmDelete = async () => {
    const isConfirmed = await confirmAction({
      title: `Delete “${track.name}”?`,
      message: 'Its takes and effects go with it. This cannot be undone.',
      confirmTitle: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(deleteTrack(track.id));
    }
  };

  const actions = compact([
    {icon: 'pencil', title: 'Rename', onPress: promptRename},
    {
      icon: 'eraser',
      title: 'Clear takes',
      subtitle: 'Empties the track. You can undo this.',
      disabled: isRecording || !hasClips(track),
      onPress: () => dispatch(clearTrack(track.id)),
    },
    hasOtherTracks && {
      icon: 'delete',
      title: 'Delete track',
      disabled: isRecording,
      onPress: confirmDelete,
    },
  ]);

  return <ActionMenu name={track.name} actions={actions} />;
};

export default TrackMenu;
