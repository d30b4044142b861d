import {adjustValue} from '../../../domain/parameters';

const ADJUSTMENT_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** Returns the View props that give a meter or control its spoken name and value. */
export const createRangeProps = ({
  definition,
  label = definition.label,
  value,
  valueText,
}) => ({
  accessible: true,
  'aria-label': label,
  // Native accessibility ranges are integers; the text carries the exact value.
  'aria-valuemin': Math.floor(definition.min),
  'aria-valuemax': Math.ceil(definition.max),
  'aria-valuenow': Math.round(value),
  'aria-valuetext': valueText,
});

/** Adds to createRangeProps what a screen reader needs to change the value. */
export const createAdjustableProps = ({onChange, disabled, ...range}) => ({
  ...createRangeProps(range),
  accessibilityRole: 'adjustable',
  'aria-disabled': disabled,
  accessibilityActions: ADJUSTMENT_ACTIONS,
  onAccessibilityAction: ({nativeEvent: {actionName}}) => {
    if (!disabled) {
      onChange(
        adjustValue(
          range.definition,
          range.value,
          actionName === 'increment' ? 1 : -1,
        ),
      );
    }
  },
});
