import {View} from 'react-native';
import {
  convertValueToPosition,
  formatValue,
  snapToStep,
} from '../../../../domain/parameters';
import useInputReading from '../../../../hooks/useInputReading';
import {createRangeProps} from '../../../common/core/accessibility';
import FillBar from '../FillBar';
import useArmedLevel from './useArmedLevel';

const LEVEL = {unit: 'dB', min: -60, max: 0, step: 1};
const FALL_DB_PER_EVENT = 1;
const ALERT_DB = -2;

const TrackMeter = ({track}) => {
  const [levelDb, setLevelDb] = useInputReading(LEVEL.min);
  useArmedLevel(track.index, peakDb =>
    setLevelDb(previousDb =>
      snapToStep(LEVEL, Math.max(peakDb, previousDb - FALL_DB_PER_EVENT)),
    ),
  );
  return (
    <View
      role="progressbar"
      {...createRangeProps({
        definition: LEVEL,
        label: `${track.name} level`,
        value: levelDb,
        valueText: formatValue(LEVEL, levelDb),
      })}>
      <FillBar
        fraction={convertValueToPosition(LEVEL, levelDb)}
        color={levelDb >= ALERT_DB ? 'danger' : 'success'}
      />
    </View>
  );
};

export default TrackMeter;
