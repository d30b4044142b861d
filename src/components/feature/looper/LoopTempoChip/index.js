import {useState} from 'react';
import {useSelector} from 'react-redux';
import {formatLoop} from '../../../../domain/looper';
import {
  selectHasLoop,
  selectIsLoopRunning,
  selectLoop,
} from '../../../../stores/slices/looper/selectors';
import {selectMetronomeTempo} from '../../../../stores/slices/tools/selectors';
import {Chip, InlineNotice, Sheet} from '../../../common';
import MetronomePanel from '../../tools/MetronomePanel';
import TapTempoButton from '../../tools/TapTempoButton';

/** Shows the tempo of the loop, or of the next one, and opens the metronome. */
const LoopTempoChip = () => {
  const [isOpen, setIsOpen] = useState(false);
  const hasLoop = useSelector(selectHasLoop);
  const isRunning = useSelector(selectIsLoopRunning);
  const loop = useSelector(hasLoop ? selectLoop : selectMetronomeTempo);

  return (
    <>
      <Chip
        title={formatLoop(loop)}
        label={`Tempo: ${formatLoop(loop)}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Metronome" onClose={() => setIsOpen(false)}>
        {hasLoop && !isRunning && (
          <InlineNotice
            icon="repeat"
            message={`This loop stays at ${loop.bpm} BPM. A change applies to your next loop.`}
          />
        )}
        <MetronomePanel />
        <TapTempoButton />
      </Sheet>
    </>
  );
};

export default LoopTempoChip;
