import {useDispatch} from 'react-redux';
import {formatCount} from '../../../../domain/parameters';
import {formatTime} from '../../../../domain/recorder/timeline';
import useDialogs from '../../../../hooks/useDialogs';
import {
  deleteProject,
  renameProject,
} from '../../../../stores/slices/recorder/projectThunks';
import {formatDate} from '../../../../utils/formatDate';
import {ListRow} from '../../../common';
import ActionMenu from '../ActionMenu';

const describeProject = ({durationSec, trackCount, updatedAt}) =>
  [
    durationSec > 0 ? formatTime(durationSec) : 'Empty',
    formatCount(trackCount, 'track'),
    formatDate(updatedAt),
  ].join(' · ');

const ProjectRow = ({summary, isOpen, onPress, onChanged}) => {
  const dispatch = useDispatch();
  const {confirmAction, promptName} = useDialogs();

  const promptRename = async () => {
    const name = await promptName({
      title: 'Rename project',
      initialName: summary.name,
    });
    if (name) {
      await dispatch(renameProject({projectId: summary.id, name}));
      onChanged();
    }
  };

  const confirmDelete = async () => {
    const isConfirmed = await confirmAction({
      title: `Delete “${summary.name}”?`,
      message: 'All of its takes go with it. This cannot be undone.',
      confirmTitle: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteProject(summary.id));
      onChanged();
    }
  };

  return (
    <ListRow
      icon="waveform"
      isIconActive={isOpen}
      title={summary.name}
      subtitle={describeProject(summary)}
      isSelected={isOpen}
      onPress={onPress}
      trailing={
        <ActionMenu
          name={summary.name}
          actions={[
            {icon: 'pencil', title: 'Rename', onPress: promptRename},
            {icon: 'delete', title: 'Delete project', onPress: confirmDelete},
          ]}
        />
      }
    />
  );
};

export default ProjectRow;
