import {useState} from 'react';
import {useSelector} from 'react-redux';
import {formatMidiNote} from '../../../../domain/music';
import {formatCount} from '../../../../domain/parameters';
import {formatTime} from '../../../../domain/recorder/timeline';
import {
  describeWarmUpStep,
  getWarmUpDurationSec,
} from '../../../../domain/warmUps';
import useHeardAudioEvent from '../../../../hooks/useHeardAudioEvent';
import {
  selectIsWarmUpOn,
  selectWarmUpPlan,
} from '../../../../stores/slices/tools/selectors';
import {Card, Row, Text} from '../../../common';
import PatternContour from '../PatternContour';
import NoteReadout from './NoteReadout';
import styles from './style';
import SungNote from './SungNote';

/** The target note beside the sung one, over the pattern's shape. */
const WarmUpDisplay = () => {
  const plan = useSelector(selectWarmUpPlan);
  const isOn = useSelector(selectIsWarmUpOn);
  const [stepIndex, setStepIndex] = useState(0);
  useHeardAudioEvent('tonePosition', ({positionSec}) =>
    setStepIndex(Math.floor(positionSec / plan.stepSec)),
  );
  if (!isOn && stepIndex !== 0) {
    setStepIndex(0);
  }

  const {roundIndex, noteIndex, targetNote} = describeWarmUpStep(
    plan,
    stepIndex,
  );
  const roundCount = plan.rootNotes.length;
  const instruction = noteIndex === null ? 'Breathe in' : 'Sing';

  return (
    <Card isActive={isOn} style={styles.card}>
      <Row style={styles.notes}>
        <NoteReadout
          title="Target"
          note={formatMidiNote(targetNote)}
          detail={isOn ? instruction : 'First note'}
          color="heading"
        />
        <SungNote targetNote={targetNote} />
      </Row>
      <PatternContour
        semitones={plan.pattern.semitones}
        activeIndex={noteIndex}
      />
      <Text variant="caption" isCentered>
        {isOn
          ? `Round ${roundIndex + 1} of ${roundCount}`
          : `${formatCount(roundCount, 'round')} · ${formatTime(getWarmUpDurationSec(plan))}`}
      </Text>
    </Card>
  );
};

export default WarmUpDisplay;
