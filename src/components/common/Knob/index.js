import clamp from 'lodash/clamp';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {
  convertPositionToValue,
  convertValueToPosition,
  formatValue,
} from '../../../domain/parameters';
import useGestureValue from '../../../hooks/useGestureValue';
import {createAdjustableProps} from '../core/accessibility';
import Text from '../core/Text';
import Dial from './Dial';
import styles from './style';

const FULL_TRAVEL_POINTS = 200;
// Less than a scroll view's slop, so that a drag from the dial turns it instead of scrolling.
const MIN_DRAG_POINTS = 3;

/** Drag up or right to raise, and double tap to reset. `definition` is as in domain/parameters. */
const Knob = ({
  definition,
  value,
  onChange,
  label = definition.label,
  valueText = formatValue(definition, value),
  disabled,
}) => {
  const position = convertValueToPosition(definition, value);
  // Unrounded, so that a slow drag adds up to a step.
  const dragPosition = useGestureValue();

  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(!disabled)
    .minDistance(MIN_DRAG_POINTS)
    .onStart(() => dragPosition.set(position))
    .onChange(({changeX, changeY}) => {
      const nextPosition = clamp(
        dragPosition.get() + (changeX - changeY) / FULL_TRAVEL_POINTS,
        0,
        1,
      );
      dragPosition.set(nextPosition);
      onChange(convertPositionToValue(definition, nextPosition));
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!disabled)
    .numberOfTaps(2)
    .onStart(() => onChange(definition.default));

  return (
    <View
      {...createAdjustableProps({
        definition,
        label,
        value,
        valueText,
        onChange,
        disabled,
      })}
      style={[styles.knob, disabled && styles.disabled]}>
      <GestureDetector gesture={Gesture.Race(drag, doubleTap)}>
        <View collapsable={false} style={styles.target}>
          <Dial
            position={position}
            originPosition={definition.min === -definition.max ? 0.5 : 0}
          />
          <Text variant="label" isCentered>
            {valueText}
          </Text>
          <Text variant="caption" isCentered>
            {definition.label}
          </Text>
        </View>
      </GestureDetector>
    </View>
  );
};

export default Knob;
