import {concatSignals} from '../../dev/samples';
import {synthesizeSibilant, synthesizeVowel} from '../../dev/singer';
import {measureLevelChangeDb} from '../support/measurements';
import {SAMPLE_RATES_HZ} from '../support/signals';
import {
  measureSineGainDb,
  recordMeter,
  renderEffect,
} from './support/renderEffect';

describe.each(SAMPLE_RATES_HZ)('at %i Hz', sampleRateHz => {
  const measureChangeDb = async input =>
    measureLevelChangeDb(
      input,
      await renderEffect('deEsser', {}, input, {sampleRateHz}),
    );

  describe.each([-6, -46])('with peaks at %i dBFS', peakDb => {
    test('takes 6 dB or more off a sibilant', async () => {
      const sibilant = synthesizeSibilant({
        sampleRateHz,
        peakDb,
        durationSec: 0.1,
      });
      expect(await measureChangeDb(sibilant)).toBeLessThan(-6);
    });

    test.each([
      ['a', 110],
      ['e', 220],
      ['i', 440],
      ['a', 880],
    ])(
      'takes under 0.5 dB off the vowel %s at %i Hz',
      async (vowel, pitchHz) => {
        const input = synthesizeVowel({
          sampleRateHz,
          peakDb,
          vowel,
          pitchHz,
          durationSec: 0.3,
        });
        expect(await measureChangeDb(input)).toBeGreaterThan(-0.5);
      },
    );
  });
});

test.each([4, 20])(
  'cuts the top of the spectrum by a Reduction of %i dB',
  async reduction => {
    expect(
      await measureSineGainDb('deEsser', {reduction}, {frequencyHz: 16000}),
    ).toBeCloseTo(-reduction, 0);
  },
);

test('the meter shows the reduction of a sibilant', async () => {
  const readingsDb = await recordMeter(
    'deEsser',
    {reduction: 9},
    synthesizeSibilant(),
    'gainReductionDb',
  );
  expect(Math.max(...readingsDb)).toBeCloseTo(9, 1);
});

test('releases within 50 ms of the next vowel', async () => {
  const input = concatSignals(
    synthesizeSibilant({durationSec: 0.1}),
    synthesizeVowel({durationSec: 0.05}),
  );
  const readingsDb = await recordMeter('deEsser', {}, input, 'gainReductionDb');
  expect(readingsDb.at(-1)).toBeLessThan(0.5);
});
