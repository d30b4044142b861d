import uuid from 'react-native-uuid';
import {describeControl} from '../../../domain/midi/pedals';
import {
  readMidiMappings,
  removeMidiMapping,
  writeMidiMapping,
} from '../../../services/database/midiMappingRepository';
import {noticeShown} from '../../actions';
import {reportFailure} from '../../lifecycle';
import {
  learnConflictFound,
  learnEnded,
  mappingsRead,
  selectMappingForControl,
} from '.';

export const loadMappings =
  () =>
  async (dispatch, getState, {database}) =>
    dispatch(mappingsRead(await readMidiMappings(database)));

const changeMappings =
  writeChange =>
  (dispatch, getState, {database}) =>
    dispatch(
      reportFailure('The MIDI mapping could not be changed.', async () => {
        await writeChange(database);
        await dispatch(loadMappings());
      }),
    );

export const saveMapping = mapping =>
  changeMappings(database => writeMidiMapping(database, mapping));

export const deleteMapping = mappingId =>
  changeMappings(database => removeMidiMapping(database, mappingId));

export const saveLearnedMapping = mapping => async dispatch => {
  const isSaved = await dispatch(saveMapping(mapping));
  dispatch(learnEnded());
  if (isSaved) {
    dispatch(
      noticeShown({
        kind: 'success',
        message: `Learned ${describeControl(mapping)}.`,
      }),
    );
  }
};

/** Maps the control to the target being learned, or reports a conflict if it has another target. */
export const finishLearn =
  ({message, channel, number}, pedalKind) =>
  (dispatch, getState) => {
    const target = getState().midi.learnTargetId;
    const mapping = {
      id: uuid.v4(),
      message,
      channel,
      number,
      target,
      pedalKind,
    };
    const existingMapping = selectMappingForControl(getState(), mapping);
    const hasConflict = existingMapping && existingMapping.target !== target;
    return dispatch(
      hasConflict ? learnConflictFound(mapping) : saveLearnedMapping(mapping),
    );
  };
