import {concatSignals} from '../../dev/samples';
import {
  convertDbToGain,
  convertGainToDb,
  measurePeakDb,
  measureToneDb,
} from '../support/measurements';
import {
  SAMPLE_RATES_HZ,
  createSignal,
  createSine,
  sliceSeconds,
} from '../support/signals';
import {findTimeConstantIndex, getRelativeError} from './support/analysis';
import {
  measureSineGainDb,
  recordMeter,
  renderEffect,
} from './support/renderEffect';

const BASE_PARAMS = {threshold: -30, ratio: 4, knee: 0, makeup: 0};

describe.each(SAMPLE_RATES_HZ)('at %i Hz', sampleRateHz => {
  // Every sample of a square wave shows the gain.
  const createSquare = (levelDb, seconds) => {
    const amplitude = convertDbToGain(levelDb);
    return createSignal(
      (_, frame) => (frame % 200 < 100 ? amplitude : -amplitude),
      {seconds, sampleRateHz},
    );
  };

  const measureTimeConstantMs = async (params, fromDb, toDb) => {
    const before = createSquare(fromDb, 0.5);
    const after = createSquare(toDb, 6);
    const {left} = await renderEffect(
      'compressor',
      {...BASE_PARAMS, ...params},
      concatSignals(before, after),
      {sampleRateHz},
    );
    const gainsDb = after.map((sample, frame) =>
      convertGainToDb(left[before.length + frame] / sample),
    );
    return (1000 * findTimeConstantIndex(gainsDb)) / sampleRateHz;
  };

  test.each([
    [{}, -40, 0],
    [{}, -30, 0],
    [{}, -18, -9],
    [{}, -2, -21],
    [{ratio: 1}, -6, 0],
    [{ratio: 20, threshold: -60}, -20, -38],
    [{knee: 16}, -38, 0],
    [{knee: 16}, -30, -1.5],
    [{knee: 16}, -22, -6],
    [{makeup: 12}, -18, 3],
  ])(
    'with %j a peak level of %i dB gets a gain of %d dB',
    async (params, levelDb, expectedDb) => {
      const sineOptions = {
        frequencyHz: 220,
        amplitude: convertDbToGain(levelDb),
        sampleRateHz,
      };
      expect(
        await measureSineGainDb(
          'compressor',
          {...BASE_PARAMS, ...params},
          sineOptions,
        ),
      ).toBeCloseTo(expectedDb, 1);
    },
  );

  test.each([0.5, 10, 100])(
    'an Attack of %d ms is met within 20%%',
    async attack => {
      expect(
        getRelativeError(
          await measureTimeConstantMs({attack}, -40, -10),
          attack,
        ),
      ).toBeLessThan(0.2);
    },
  );

  test.each([20, 120, 1000])(
    'a Release of %d ms is met within 20%%',
    async release => {
      expect(
        getRelativeError(
          await measureTimeConstantMs({release}, -10, -40),
          release,
        ),
      ).toBeLessThan(0.2);
    },
  );
});

test('the fastest settings do not distort a 65 Hz note', async () => {
  const params = {...BASE_PARAMS, ratio: 20, attack: 0.5, release: 20};
  const {left} = await renderEffect(
    'compressor',
    params,
    createSine({frequencyHz: 65}),
  );
  const held = sliceSeconds(left, 0.2);
  expect(measureToneDb(held, 3 * 65) - measureToneDb(held, 65)).toBeLessThan(
    -80,
  );
});

test('a new instance reaches its reduction in 20 ms, whatever the Attack', async () => {
  const input = createSine({amplitude: convertDbToGain(-18)});
  const {left} = await renderEffect(
    'compressor',
    {...BASE_PARAMS, attack: 100},
    input,
  );
  expect(measurePeakDb(sliceSeconds(left, 0.02))).toBeCloseTo(-27, 1);
});

test('the meter shows the reduction without the make-up gain', async () => {
  const input = createSine({amplitude: convertDbToGain(-18)});
  const readingsDb = await recordMeter(
    'compressor',
    {...BASE_PARAMS, makeup: 6},
    input,
    'gainReductionDb',
  );
  expect(readingsDb.at(-1)).toBeCloseTo(9, 1);
});
