import {maxFontScales} from '../../../../constants/theme';
import {
  convertValueToPosition,
  formatValue,
  snapToStep,
} from '../../../../domain/parameters';
import useAudioEvent from '../../../../hooks/useAudioEvent';
import useInputReading from '../../../../hooks/useInputReading';
import {Row, SegmentMeter, Text} from '../../../common';
import {createRangeProps} from '../../../common/core/accessibility';
import styles from './style';

const INPUT_LEVEL = {
  label: 'Input level',
  unit: 'dB',
  min: -60,
  max: 0,
  step: 1,
};
const PEAK_FALL_DB_PER_EVENT = 0.25;
const CLIPPING_DB = -0.5;

const InputMeter = () => {
  const [levelDb, setLevelDb] = useInputReading(INPUT_LEVEL.min);
  const [peakDb, setPeakDb] = useInputReading(INPUT_LEVEL.min);
  useAudioEvent('level', ({inputPeakDb}) => {
    const nextLevelDb = snapToStep(INPUT_LEVEL, inputPeakDb);
    setLevelDb(nextLevelDb);
    setPeakDb(previousDb =>
      Math.max(nextLevelDb, previousDb - PEAK_FALL_DB_PER_EVENT),
    );
  });

  const isClipping = peakDb >= CLIPPING_DB;
  const valueText = formatValue(INPUT_LEVEL, levelDb);
  return (
    <Row
      role="progressbar"
      {...createRangeProps({
        definition: INPUT_LEVEL,
        value: levelDb,
        valueText,
      })}>
      <SegmentMeter
        fraction={convertValueToPosition(INPUT_LEVEL, levelDb)}
        peakFraction={convertValueToPosition(INPUT_LEVEL, peakDb)}
        isAlert={isClipping}
      />
      <Text
        variant="caption"
        color={isClipping ? 'danger' : 'textMuted'}
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.value}>
        {valueText}
      </Text>
    </Row>
  );
};

export default InputMeter;
