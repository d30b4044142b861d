import range from 'lodash/range';
import {synthesizeSinger} from '../../dev/singer';
import {
  measureMaxDifference,
  measurePeak,
  measureRmsDb,
} from '../support/measurements';
import {
  countFrames,
  createSignal,
  createSine,
  sliceSeconds,
} from '../support/signals';
import {
  DETUNE_WINDOW_SEC,
  getRelativeError,
  measureAutocorrelation,
  measureCorrelation,
  measureDetuneCents,
  splitIntoWindows,
} from './support/analysis';
import {renderEffect} from './support/renderEffect';

const TAKES_ONLY = {mix: 100, width: 100};
const TONE_HZ = 1000;

const phrase = synthesizeSinger();
const tone = createSine({frequencyHz: TONE_HZ, seconds: 40});

const renderDetuneCents = async params => {
  const {left, right} = await renderEffect(
    'double',
    {...TAKES_ONLY, ...params},
    tone,
  );
  return [left, right].map(side =>
    measureDetuneCents(sliceSeconds(side, 0.2), TONE_HZ),
  );
};

test.each([5, 30])(
  'the pitch drifts by up to a Detune of %i cents',
  async detune => {
    for (const detuneCents of await renderDetuneCents({detune})) {
      expect(getRelativeError(measurePeak(detuneCents), detune)).toBeLessThan(
        0.1,
      );
    }
  },
);

test('the drift has no cycle of 0.5 to 10 s', async () => {
  const [detuneCents] = await renderDetuneCents();
  const correlations = range(
    0.5 / DETUNE_WINDOW_SEC,
    10 / DETUNE_WINDOW_SEC,
    5,
  ).map(lag => measureAutocorrelation(detuneCents, lag));
  expect(Math.max(...correlations)).toBeLessThan(0.3);
});

test('the two takes drift independently', async () => {
  expect(
    Math.abs(measureCorrelation(...(await renderDetuneCents()))),
  ).toBeLessThan(0.3);
});

test.each([8, 24, 60])(
  'the timing drifts around a Delay of %i ms',
  async delay => {
    const intervalSec = 0.2;
    const intervalFrames = countFrames(intervalSec);
    const impulses = createSignal(
      (_, frame) => (frame % intervalFrames === 0 ? 0.5 : 0),
      {seconds: 30},
    );
    const {left} = await renderEffect(
      'double',
      {...TAKES_ONLY, delay, detune: 30},
      impulses,
    );
    const delaysMs = splitIntoWindows(left, intervalSec).map(
      samples => samples.indexOf(measurePeak(samples)) / countFrames(0.001),
    );
    expect(Math.min(...delaysMs)).toBeGreaterThan(0.4 * delay);
    expect(Math.max(...delaysMs)).toBeLessThan(1.3 * delay);
    expect(Math.max(...delaysMs) - Math.min(...delaysMs)).toBeGreaterThan(
      0.2 * delay,
    );
  },
);

test('the takes are uncorrelated at full width', async () => {
  const {left, right} = await renderEffect('double', TAKES_ONLY, phrase);
  expect(Math.abs(measureCorrelation(left, right))).toBeLessThan(0.3);
});

test('the output is mono at a width of 0', async () => {
  const {left, right} = await renderEffect('double', {width: 0}, phrase);
  expect(measureMaxDifference(left, right)).toBe(0);
});

test('the mono sum is within 1.5 dB of the dry level', async () => {
  const {left, right} = await renderEffect('double', {width: 100}, phrase);
  const mono = left.map((sample, frame) => (sample + right[frame]) / 2);
  expect(Math.abs(measureRmsDb(mono) - measureRmsDb(phrase))).toBeLessThan(1.5);
});
