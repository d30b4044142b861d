import range from 'lodash/range';
import {DEFAULT_SAMPLE_RATE_HZ} from '../../../dev/addon/offlineCore';
import {getCents} from '../../support/measurePitch';
import {countFrames} from '../../support/signals';

/** Drops a last window that is incomplete. */
export const splitIntoWindows = (samples, windowSec) => {
  const windowFrames = countFrames(windowSec);
  return range(windowFrames, samples.length + 1, windowFrames).map(endFrame =>
    samples.subarray(endFrame - windowFrames, endFrame),
  );
};

export const getRelativeError = (actual, expected) =>
  Math.abs(actual / expected - 1);

const getDotProduct = (first, second) =>
  first.reduce((sum, value, index) => sum + value * second[index], 0);

export const measureCorrelation = (first, second) =>
  getDotProduct(first, second) /
  Math.sqrt(getDotProduct(first, first) * getDotProduct(second, second));

export const measureAutocorrelation = (values, lag) =>
  measureCorrelation(values.slice(lag), values.slice(0, -lag));

/** Returns the fractional indices at which `values` rises through 0. */
const findRisingCrossings = values => {
  const crossings = [];
  values.forEach((value, index) => {
    if (value >= 0 && values[index - 1] < 0) {
      crossings.push(index - value / (value - values[index - 1]));
    }
  });
  return crossings;
};

/** `values` oscillates about 0 and is sampled at `sampleRateHz`. */
export const measureFrequencyHz = (values, sampleRateHz) => {
  const crossings = findRisingCrossings(values);
  return (
    (sampleRateHz * (crossings.length - 1)) / (crossings.at(-1) - crossings[0])
  );
};

export const DETUNE_WINDOW_SEC = 0.01;

/** Returns the offset in cents of a sine from `referenceHz`, in every DETUNE_WINDOW_SEC. */
export const measureDetuneCents = (samples, referenceHz) =>
  splitIntoWindows(samples, DETUNE_WINDOW_SEC).map(windowSamples =>
    getCents(
      measureFrequencyHz(windowSamples, DEFAULT_SAMPLE_RATE_HZ),
      referenceHz,
    ),
  );

/** Returns the index at which a step response has covered 63% of the way to its last value. */
export const findTimeConstantIndex = response => {
  const endValue = response.at(-1);
  const remainder = Math.abs(endValue - response[0]) / Math.E;
  return response.findIndex(value => Math.abs(endValue - value) <= remainder);
};
