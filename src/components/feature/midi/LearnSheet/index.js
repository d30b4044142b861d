import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {describeControl} from '../../../../domain/midi/pedals';
import {getMidiTarget} from '../../../../domain/midi/targets';
import {
  learnEnded,
  selectMappingForControl,
} from '../../../../stores/slices/midi';
import {saveLearnedMapping} from '../../../../stores/slices/midi/thunks';
import {Button, Sheet, StatusView} from '../../../common';

const ConflictPrompt = ({mapping}) => {
  const dispatch = useDispatch();
  const existingMapping = useSelector(state =>
    selectMappingForControl(state, mapping),
  );
  return (
    <StatusView
      icon="swap-horizontal"
      title="This control is already in use"
      message={`${describeControl(mapping)} controls “${getMidiTarget(existingMapping.target).title}”.`}
      actionTitle="Replace"
      onAction={() => dispatch(saveLearnedMapping(mapping))}
    />
  );
};

/** Open while Learn listens for a control, or asks about a conflict. */
const LearnSheet = () => {
  const dispatch = useDispatch();
  const target = useSelector(state => getMidiTarget(state.midi.learnTargetId));
  const conflictingMapping = useSelector(
    state => state.midi.conflictingMapping,
  );
  const endLearn = () => dispatch(learnEnded());

  // Learn takes every MIDI event, so it must not outlive its screen.
  useEffect(() => () => dispatch(learnEnded()), [dispatch]);
  if (!target) {
    return null;
  }

  return (
    <Sheet isOpen title={target.title} onClose={endLearn}>
      {conflictingMapping ? (
        <ConflictPrompt mapping={conflictingMapping} />
      ) : (
        <StatusView
          isLoading
          title="Listening"
          message={
            target.knob
              ? 'Move the knob, fader or expression pedal.'
              : 'Press and release the switch once.'
          }
        />
      )}
      <Button title="Cancel" onPress={endLearn} />
    </Sheet>
  );
};

export default LearnSheet;
