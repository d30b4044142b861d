import {useSelector} from 'react-redux';
import {formatTime, moveRegionEdge} from '../../../../domain/recorder/timeline';
import {selectSampleRate} from '../../../../stores/slices/recorder/selectors';
import {Chip, IconButton, Row, Text} from '../../../common';
import usePlayheadValue from '../usePlayheadValue';
import styles from './style';

const EDGES = ['startFrame', 'endFrame'];

const PlayheadChip = ({label, stepFrameCount, onPress}) => {
  const frame = usePlayheadValue(
    positionFrame =>
      Math.round(positionFrame / stepFrameCount) * stepFrameCount,
  );
  return <Chip title="Playhead" label={label} onPress={() => onPress(frame)} />;
};

/**
 * Sets both edges of `region` without a drag: in steps of its last shown decimal, or to the
 * playhead. `edgeNames` names the start and the end.
 */
const RegionFields = ({edgeNames, region, decimalCount, onChange}) => {
  const sampleRate = useSelector(selectSampleRate);
  const stepFrameCount = Math.round(sampleRate / 10 ** decimalCount);

  return EDGES.map((edge, index) => {
    const name = edgeNames[index];
    const moveEdge = frame =>
      onChange(
        moveRegionEdge(region, {edge, frame, minFrameCount: stepFrameCount}),
      );
    return (
      <Row key={edge} style={styles.row}>
        <Text variant="caption" style={styles.name}>
          {name}
        </Text>
        <IconButton
          icon="minus"
          label={`${name} earlier`}
          onPress={() => moveEdge(region[edge] - stepFrameCount)}
        />
        <Text variant="label" aria-live="polite" isCentered style={styles.time}>
          {formatTime(region[edge] / sampleRate, decimalCount)}
        </Text>
        <IconButton
          icon="plus"
          label={`${name} later`}
          onPress={() => moveEdge(region[edge] + stepFrameCount)}
        />
        <PlayheadChip
          label={`${name} at playhead`}
          stepFrameCount={stepFrameCount}
          onPress={moveEdge}
        />
      </Row>
    );
  });
};

export default RegionFields;
