import {DEFAULT_SAMPLE_RATE_HZ} from '../../dev/addon/offlineCore';

// Jest's sandbox makes each read of a global slow, which matters in per-sample loops.
const {PI, imul, round, sin} = Math;

export const SAMPLE_RATES_HZ = [44100, 48000];

export const countFrames = (seconds, sampleRateHz = DEFAULT_SAMPLE_RATE_HZ) =>
  round(seconds * sampleRateHz);

export const createSilence = ({seconds = 1, sampleRateHz} = {}) =>
  new Float32Array(countFrames(seconds, sampleRateHz));

/** `getSample` receives the time in seconds and the frame index. */
export const createSignal = (
  getSample,
  {seconds, sampleRateHz = DEFAULT_SAMPLE_RATE_HZ} = {},
) =>
  createSilence({seconds, sampleRateHz}).map((_, frame) =>
    getSample(frame / sampleRateHz, frame),
  );

export const createSine = ({
  frequencyHz = 220,
  amplitude = 0.25,
  ...options
} = {}) =>
  createSignal(time => amplitude * sin(2 * PI * frequencyHz * time), options);

export const createImpulse = ({amplitude = 0.5, ...options} = {}) =>
  createSilence(options).fill(amplitude, 0, 1);

/** Uniform white noise from a linear congruential generator, the same for the same `seed`. */
export const createNoise = ({seed = 1, amplitude = 0.25, ...options} = {}) => {
  let state = seed;
  return createSignal(() => {
    state = (imul(state, 1664525) + 1013904223) | 0;
    return (amplitude * state) / 2 ** 31;
  }, options);
};

/** Returns a view from `startSec` to `endSec`, or to the end. */
export const sliceSeconds = (
  samples,
  startSec,
  endSec = Infinity,
  sampleRateHz,
) =>
  samples.subarray(
    countFrames(startSec, sampleRateHz),
    countFrames(endSec, sampleRateHz),
  );
