import times from 'lodash/times';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {getProduct, PRODUCT_IDS} from '../../../../domain/products';
import useLayoutWidth from '../../../../hooks/useLayoutWidth';
import {selectHasLoop} from '../../../../stores/slices/looper/selectors';
import {Card, InlineNotice, ListRow, Text} from '../../../common';
import LoopPeaks from '../LaneWaveform/LoopPeaks';
import styles from './style';

const DRAWING_PEAK_COUNT = 192;

const drawNotes = noteCount =>
  times(DRAWING_PEAK_COUNT, index => {
    const phase = ((index * noteCount) / DRAWING_PEAK_COUNT) % 1;
    return Math.sin(Math.PI * Math.sqrt(phase)) ** 3;
  });

const DRAWN_LANES = [
  {color: 'accentPale', peaks: drawNotes(8)},
  {color: 'accentLight', peaks: drawNotes(4)},
  {color: 'accent', peaks: drawNotes(2)},
  {color: 'danger', peaks: drawNotes(3)},
];

const FEATURES = [
  {
    icon: 'layers-plus',
    title: 'Stack harmonies',
    subtitle: 'Each layer keeps its own preset',
  },
  {
    icon: 'metronome',
    title: 'Always in time',
    subtitle: 'Loops snap to whole bars',
  },
  {
    icon: 'midi-port',
    title: 'Hands-free',
    subtitle: 'Run every lane from a MIDI pedal',
  },
];

/** Shows what the looper is while it is locked. */
const LooperOffer = () => {
  const [width, onLayout] = useLayoutWidth();
  const hasLoop = useSelector(selectHasLoop);

  return (
    <>
      {hasLoop && (
        <InlineNotice
          icon="lock"
          message="Your loop is kept, and plays again once the looper is unlocked."
        />
      )}
      <Card isActive style={styles.card}>
        <View aria-hidden onLayout={onLayout} style={styles.lanes}>
          {DRAWN_LANES.map(lane => (
            <View key={lane.color} style={styles.lane}>
              <LoopPeaks {...lane} width={width} />
            </View>
          ))}
        </View>
        <Text isCentered>{getProduct(PRODUCT_IDS.looper).description}</Text>
      </Card>
      {FEATURES.map(feature => (
        <ListRow key={feature.title} {...feature} />
      ))}
    </>
  );
};

export default LooperOffer;
