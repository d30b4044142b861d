import fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import {
  createEngineChain,
  createOfflineCore,
} from '../../dev/addon/offlineCore';
import {getEffect} from '../../src/domain/effects';
import {measureMaxDifference} from '../support/measurements';
import {SAMPLE_RATES_HZ, createNoise} from '../support/signals';
import {measureSineGainDb, renderEffect} from './support/renderEffect';

// Leaves room under the limiter for five stacked boosts.
const QUIET_AMPLITUDE = 1e-5;

const createKnobArbitrary = ({min, max, taper}) =>
  fc
    .noBias(fc.integer({min: 0, max: 99}))
    .map(percent =>
      taper === 'log'
        ? min * (max / min) ** (percent / 100)
        : min + ((max - min) * percent) / 100,
    );

test('is bit-transparent at its defaults', async () => {
  const input = createNoise();
  const {left} = await renderEffect('eq', {}, input);
  expect(measureMaxDifference(left, input)).toBe(0);
});

describe.each(SAMPLE_RATES_HZ)('at %i Hz', sampleRateHz => {
  test.each([
    ['a bell at its center', {frequency3: 1000, gain3: 9}, 1000, 9],
    ['a narrow bell at 30 Hz', {frequency2: 30, gain2: -18, q2: 4}, 30, -18],
    ['a bell at 16 kHz', {frequency4: 16000, gain4: 18}, 16000, 18],
    [
      'a bell of Q 1 at its band edge',
      {frequency3: 1000, gain3: 12, q3: 1},
      1618,
      6,
    ],
    ['the low shelf below its corner', {frequency1: 800, gain1: 12}, 50, 12],
    ['the low shelf at its corner', {frequency1: 800, gain1: 12}, 800, 6],
    [
      'the high shelf above its corner',
      {frequency5: 1000, gain5: -12},
      15000,
      -12,
    ],
    ['the high shelf at its corner', {frequency5: 1000, gain5: -12}, 1000, -6],
  ])(
    '%s has the gain that was set',
    async (_, params, frequencyHz, expectedDb) => {
      expect(
        await measureSineGainDb('eq', params, {
          frequencyHz,
          sampleRateHz,
          amplitude: QUIET_AMPLITUDE,
        }),
      ).toBeCloseTo(expectedDb, 1);
    },
  );

  test('any setting sounds within 0.1 dB of its reported curve', () => {
    const {audio} = createOfflineCore({sampleRateHz});
    return fc.assert(
      fc.asyncProperty(
        fc.record(mapValues(getEffect('eq').params, createKnobArbitrary)),
        createKnobArbitrary({min: 40, max: 20000, taper: 'log'}),
        async (params, frequencyHz) => {
          const [slot] = createEngineChain([{effectType: 'eq', params}]).slots;
          const [curveDb] = await audio.getFrequencyResponse({
            slot,
            frequenciesHz: [frequencyHz],
          });
          const gainDb = await measureSineGainDb('eq', params, {
            frequencyHz,
            sampleRateHz,
            amplitude: QUIET_AMPLITUDE,
          });
          expect(Math.abs(gainDb - curveDb)).toBeLessThan(0.1);
        },
      ),
      {seed: 1, numRuns: 50},
    );
  });
});
