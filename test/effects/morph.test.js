import {synthesizeVowel} from '../../dev/singer';
import {
  measureLevelChangeDb,
  measureMaxDifference,
} from '../support/measurements';
import {renderEffect} from './support/renderEffect';
import {
  measureFormantShiftSemitones,
  measureWorstErrorCents,
  transposeHz,
} from './support/voice';

const PITCH_HZ = 120;
const VOWEL = synthesizeVowel({pitchHz: PITCH_HZ});

describe.each([
  {formant: -12, pitch: 0},
  {formant: -4, pitch: 0},
  {formant: 1.5, pitch: 0},
  {formant: 12, pitch: 0},
  {formant: 3, pitch: 12},
  {formant: -3, pitch: -7},
])('formant $formant and pitch $pitch', params => {
  const renderMorph = () => renderEffect('morph', params, VOWEL);

  test('moves the formants as set', async () => {
    const semitones = measureFormantShiftSemitones(
      VOWEL,
      (await renderMorph()).left,
    );
    expect(Math.abs(semitones - params.formant)).toBeLessThan(0.6);
  });

  test('moves the pitch as set', async () => {
    expect(
      measureWorstErrorCents(
        (await renderMorph()).left,
        transposeHz(PITCH_HZ, params.pitch),
      ),
    ).toBeLessThan(15);
  });

  test('keeps the level', async () => {
    expect(
      Math.abs(measureLevelChangeDb(VOWEL, await renderMorph())),
    ).toBeLessThan(0.5);
  });
});

test('passes the voice untouched with both knobs at 0', async () => {
  const {left} = await renderEffect('morph', {formant: 0, pitch: 0}, VOWEL);
  expect(measureMaxDifference(left, VOWEL)).toBeLessThan(1e-6);
});
