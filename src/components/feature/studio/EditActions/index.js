import {useDispatch, useSelector} from 'react-redux';
import {
  copySelection,
  cutSelection,
  deleteSelection,
  normalizeSelection,
  pasteClipboard,
} from '../../../../stores/slices/recorder/editThunks';
import {selectPositionFrame} from '../../../../stores/slices/recorder/selectors';
import {setLoop} from '../../../../stores/slices/recorder/markerThunks';
import {Chip, Row} from '../../../common';
import styles from './style';

/** Paste goes to the start of the selection, or else to the playhead. */
const EditActions = ({trackId, selection: region}) => {
  const dispatch = useDispatch();
  const positionFrame = useSelector(selectPositionFrame);
  const hasClipboard = useSelector(state => state.recorder.clipboard !== null);

  const selection = {trackId, region};
  const startFrame = region?.startFrame ?? positionFrame;
  const actions = [
    {icon: 'content-copy', title: 'Copy', action: copySelection(selection)},
    {icon: 'content-cut', title: 'Cut', action: cutSelection(selection)},
    {
      icon: 'content-paste',
      title: 'Paste',
      action: pasteClipboard({trackId, startFrame}),
      isEnabled: hasClipboard,
    },
    {icon: 'delete', title: 'Delete', action: deleteSelection(selection)},
    {
      icon: 'arrow-expand-vertical',
      title: 'Normalize',
      action: normalizeSelection(selection),
    },
    {icon: 'repeat', title: 'Set loop', action: setLoop(region)},
  ];

  return (
    <Row style={styles.grid}>
      {actions.map(({icon, title, action, isEnabled = region !== null}) => (
        <Chip
          key={title}
          icon={icon}
          title={title}
          disabled={!isEnabled}
          onPress={() => dispatch(action)}
          style={styles.action}
        />
      ))}
    </Row>
  );
};

export default EditActions;
