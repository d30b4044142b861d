import {measureLevelChangeDb, measureRmsDb} from '../support/measurements';
import {SAMPLE_RATES_HZ, createNoise, createSine} from '../support/signals';
import {
  getRelativeError,
  measureFrequencyHz,
  splitIntoWindows,
} from './support/analysis';
import {
  measureSineGainDb,
  recordMeter,
  renderEffect,
} from './support/renderEffect';

describe.each(SAMPLE_RATES_HZ)('at %i Hz', sampleRateHz => {
  test.each([200, 900, 4000])(
    'there is a notch at a Center of %i Hz',
    async frequency => {
      const params = {frequency, depth: 0, feedback: 0, mix: 50};
      expect(
        await measureSineGainDb('phaser', params, {
          frequencyHz: frequency,
          sampleRateHz,
        }),
      ).toBeLessThan(-40);
    },
  );

  test.each([200, 4000])(
    'the fastest, deepest sweep around %i Hz keeps the level at full feedback',
    async frequency => {
      const input = createNoise({amplitude: 0.02, seconds: 3});
      const output = await renderEffect(
        'phaser',
        {frequency, rate: 8, depth: 100, feedback: 90, mix: 100},
        input,
        {sampleRateHz},
      );
      expect(Math.abs(measureLevelChangeDb(input, output))).toBeLessThan(3);
    },
  );
});

test.each([0.5, 2, 8])('the notch moves at a Rate of %d Hz', async rate => {
  const windowSec = 0.005;
  // The tone stays on one slope of the notch, so its level follows the sweep.
  const input = createSine({frequencyHz: 1200, seconds: 6});
  const {left} = await renderEffect(
    'phaser',
    {rate, depth: 10, frequency: 900, feedback: 0},
    input,
  );
  const meanDb = measureRmsDb(left);
  const levelsDb = splitIntoWindows(left, windowSec)
    .slice(10)
    .map(samples => measureRmsDb(samples) - meanDb);
  expect(
    getRelativeError(measureFrequencyHz(levelsDb, 1 / windowSec), rate),
  ).toBeLessThan(0.01);
});

test.each([
  {depth: 0, lowestHz: 1000, highestHz: 1000},
  {depth: 50, lowestHz: 500, highestHz: 2000},
  {depth: 100, lowestHz: 250, highestHz: 4000},
])(
  'a Depth of $depth sweeps from $lowestHz to $highestHz Hz',
  async ({depth, lowestHz, highestHz}) => {
    const sweepHz = await recordMeter(
      'phaser',
      {depth, rate: 1, frequency: 1000},
      createSine(),
      'sweepHz',
    );
    expect(Math.min(...sweepHz)).toBeCloseTo(lowestHz, 0);
    expect(Math.max(...sweepHz)).toBeCloseTo(highestHz, 0);
  },
);
