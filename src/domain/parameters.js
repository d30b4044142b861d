import {scaleLinear, scaleLog} from 'd3-scale';
import clamp from 'lodash/clamp';
import round from 'lodash/round';

// A parameter definition is {label, unit, min, max, default, step, taper?: 'log'}.

const ADJUSTMENT_STEP_COUNT = 20;
const UNSPACED_UNITS = ['', '%', ':1'];

const createPositionScale = ({min, max, taper}) =>
  (taper === 'log' ? scaleLog() : scaleLinear()).domain([min, max]).clamp(true);

export const snapToStep = ({min, max, step}, value) =>
  clamp(round(Math.round(value / step) * step, 4), min, max);

/** Returns where `value` lies along its control's travel, from 0 to 1. */
export const convertValueToPosition = (definition, value) =>
  createPositionScale(definition)(value);

export const convertPositionToValue = (definition, position) =>
  snapToStep(definition, createPositionScale(definition).invert(position));

/** Returns the value one screen reader swipe away. `direction` is 1 or -1. */
export const adjustValue = (definition, value, direction) => {
  const position =
    convertValueToPosition(definition, value) +
    direction / ADJUSTMENT_STEP_COUNT;
  const adjusted = convertPositionToValue(definition, position);
  return adjusted === value
    ? snapToStep(definition, value + direction * definition.step)
    : adjusted;
};

export const formatNumber = (value, {isSigned = false} = {}) =>
  `${isSigned && value > 0 ? '+' : ''}${round(value, 2)}`.replace('-', '−');

export const formatCount = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const formatValue = ({unit = '', min}, value) => {
  if (unit === 'Hz' && value >= 1000) {
    return `${round(value / 1000, 1)} kHz`;
  }
  const separator = UNSPACED_UNITS.includes(unit) ? '' : ' ';
  return `${formatNumber(value, {isSigned: min < 0})}${separator}${unit}`;
};
