import mean from 'lodash/mean';
import range from 'lodash/range';
import {concatSignals} from '../../dev/samples';
import {synthesizeSinger} from '../../dev/singer';
import {
  convertDbToGain,
  measureLevelChangeDb,
  measureRmsDb,
  measureToneDb,
} from '../support/measurements';
import {
  SAMPLE_RATES_HZ,
  countFrames,
  createImpulse,
  createSignal,
  createSilence,
  sliceSeconds,
} from '../support/signals';
import {
  getRelativeError,
  measureCorrelation,
  splitIntoWindows,
} from './support/analysis';
import {renderEffect} from './support/renderEffect';

const {PI, cos, exp} = Math;

// The share of Gaussian noise that lies beyond one standard deviation.
const GAUSSIAN_OUTLIER_SHARE = 0.3173;

const renderWet = (params, input, options) =>
  renderEffect('reverb', {mix: 100, preDelay: 0, ...params}, input, options);

/** A pulse whose spectrum spans the 500 Hz and 1 kHz octave bands. */
const createMidrangePulse = options =>
  createSignal(
    time =>
      0.5 * exp(-(((time - 0.005) / 0.001) ** 2)) * cos(2 * PI * 750 * time),
    options,
  );

/** Extrapolates the backward-integrated energy from between -5 and -35 dB to 60 dB. */
const measureDecayFrames = samples => {
  const remainingEnergy = new Float64Array(samples.length + 1);
  for (let frame = samples.length - 1; frame >= 0; frame--) {
    remainingEnergy[frame] = remainingEnergy[frame + 1] + samples[frame] ** 2;
  }
  const findFrame = levelDb => {
    const threshold = remainingEnergy[0] * convertDbToGain(levelDb) ** 2;
    return remainingEnergy.findIndex(energy => energy < threshold);
  };
  return 2 * (findFrame(-35) - findFrame(-5));
};

/** Returns about 1 for noise, and near 0 for separate echoes. */
const measureEchoDensity = samples => {
  const deviation = convertDbToGain(measureRmsDb(samples));
  const outliers = samples.filter(sample => Math.abs(sample) > deviation);
  return outliers.length / samples.length / GAUSSIAN_OUTLIER_SHARE;
};

describe.each([0.3, 1.8, 12])('with a Decay of %d s', decay => {
  const seconds = decay + 0.3;

  test.each(SAMPLE_RATES_HZ)(
    'the midrange decays within 10%% of it at %i Hz',
    async sampleRateHz => {
      const {left} = await renderWet(
        {decay},
        createMidrangePulse({seconds, sampleRateHz}),
        {sampleRateHz},
      );
      expect(
        getRelativeError(measureDecayFrames(left) / sampleRateHz, decay),
      ).toBeLessThan(0.1);
    },
  );

  test('the whole spectrum decays within 10% of it', async () => {
    const {left} = await renderWet({decay}, createImpulse({seconds}));
    expect(
      getRelativeError(measureDecayFrames(left), countFrames(decay)),
    ).toBeLessThan(0.1);
  });

  test('the echoes are as dense as noise from 60 ms on', async () => {
    const {left} = await renderWet({decay}, createImpulse());
    const densities = splitIntoWindows(sliceSeconds(left, 0.06, 0.3), 0.02).map(
      measureEchoDensity,
    );
    expect(Math.min(...densities)).toBeGreaterThan(0.85);
  });

  test('the left-right correlation is under 0.3', async () => {
    const {left, right} = await renderWet({decay}, createMidrangePulse());
    expect(Math.abs(measureCorrelation(left, right))).toBeLessThan(0.3);
  });

  test('the wet signal has the energy of the dry one, within 2 dB', async () => {
    const input = concatSignals(
      synthesizeSinger(),
      createSilence({seconds: decay / 2}),
    );
    expect(
      Math.abs(measureLevelChangeDb(input, await renderWet({decay}, input))),
    ).toBeLessThan(2);
  });
});

test('no frequency of the tail stands 6 dB above the mean', async () => {
  const {left} = await renderWet(
    {decay: 12, tone: 16000},
    createImpulse({seconds: 4}),
  );
  const windows = splitIntoWindows(sliceSeconds(left, 2), 0.1).map(samples => ({
    samples,
    levelDb: measureRmsDb(samples),
  }));
  const spectrumDb = range(200, 2000, 10).map(frequencyHz =>
    mean(
      windows.map(
        ({samples, levelDb}) => measureToneDb(samples, frequencyHz) - levelDb,
      ),
    ),
  );
  expect(Math.max(...spectrumDb) - mean(spectrumDb)).toBeLessThan(6);
});

test.each([0, 35, 200])(
  'the reverb starts after a Pre-delay of %i ms',
  async preDelay => {
    const {left} = await renderWet({preDelay}, createImpulse());
    expect(left.findIndex(sample => sample !== 0)).toBe(
      countFrames(preDelay / 1000),
    );
  },
);
