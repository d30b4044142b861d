import {useDispatch, useSelector} from 'react-redux';
import {
  redoEdit,
  undoEdit,
} from '../../../../stores/slices/recorder/editThunks';
import {
  selectRedoLabel,
  selectUndoLabel,
} from '../../../../stores/slices/recorder/selectors';
import {IconButton} from '../../../common';

const HistoryButton = ({icon, verb, selectLabel, createAction}) => {
  const dispatch = useDispatch();
  const editLabel = useSelector(selectLabel);
  return (
    <IconButton
      icon={icon}
      label={editLabel ? `${verb} ${editLabel}` : verb}
      disabled={!editLabel}
      onPress={() => dispatch(createAction())}
    />
  );
};

const HistoryButtons = () => (
  <>
    <HistoryButton
      icon="undo"
      verb="Undo"
      selectLabel={selectUndoLabel}
      createAction={undoEdit}
    />
    <HistoryButton
      icon="redo"
      verb="Redo"
      selectLabel={selectRedoLabel}
      createAction={redoEdit}
    />
  </>
);

export default HistoryButtons;
