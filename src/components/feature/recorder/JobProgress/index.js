import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {jobCancelled} from '../../../../stores/slices/recorder';
import {selectJobPercent} from '../../../../stores/slices/recorder/selectors';
import {Card, Chip, Text} from '../../../common';
import {createRangeProps} from '../../../common/core/accessibility';
import FillBar from '../FillBar';
import styles from './style';

/** Shows a job's progress and its cancel button while it runs, and `children` otherwise. */
const JobProgress = ({jobKey, title, children}) => {
  const dispatch = useDispatch();
  const percent = useSelector(state => selectJobPercent(state, jobKey));
  if (percent === null) {
    return children;
  }
  return (
    <Card isActive style={styles.card}>
      <View
        role="progressbar"
        {...createRangeProps({
          definition: {label: title, min: 0, max: 100},
          value: percent,
          valueText: `${percent}%`,
        })}
        style={styles.progress}>
        <Text variant="smallLabel">{`${title} · ${percent}%`}</Text>
        <FillBar fraction={percent / 100} color="accentLight" />
      </View>
      <Chip title="Cancel" onPress={() => dispatch(jobCancelled(jobKey))} />
    </Card>
  );
};

export default JobProgress;
