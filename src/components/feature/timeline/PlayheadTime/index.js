import {useSelector} from 'react-redux';
import {formatTime} from '../../../../domain/recorder/timeline';
import {
  selectIsRecording,
  selectSampleRate,
} from '../../../../stores/slices/recorder/selectors';
import {Text} from '../../../common';
import usePlayheadValue from '../usePlayheadValue';
import styles from './style';

const PlayheadTime = ({variant}) => {
  const sampleRate = useSelector(selectSampleRate);
  const isRecording = useSelector(selectIsRecording);
  const time = usePlayheadValue(frame => formatTime(frame / sampleRate, 1));
  return (
    <Text variant={variant} color={isRecording && 'danger'} style={styles.time}>
      {time}
    </Text>
  );
};

export default PlayheadTime;
