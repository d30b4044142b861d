import mean from 'lodash/mean';
import {synthesizeSibilant, synthesizeVowel} from '../../dev/singer';
import {
  measureLevelChangeDb,
  measureMaxDifference,
  measurePeak,
  measureToneDb,
} from '../support/measurements';
import {sliceSeconds} from '../support/signals';
import {renderEffect} from './support/renderEffect';
import {
  measureFormantShiftSemitones,
  measureOffsetsCents,
  measureWorstErrorCents,
  transposeHz,
} from './support/voice';

const C3_HZ = 130.81;
const MAJOR_SCALE = 1;
const VOWEL = synthesizeVowel({pitchHz: C3_HZ});

const renderChoir = (input, params) =>
  renderEffect('choir', {voices: 1, mix: 100, humanize: 0, ...params}, input);

const measureIntervalDb = (samples, semitones) =>
  measureToneDb(samples, transposeHz(C3_HZ, semitones));

describe.each([-12, -7, -1, 0, 3, 7, 12])(
  'a voice at %d semitones',
  interval1 => {
    const renderVoice = () => renderChoir(VOWEL, {interval1});

    test('is in tune', async () => {
      expect(
        measureWorstErrorCents(
          (await renderVoice()).left,
          transposeHz(C3_HZ, interval1),
        ),
      ).toBeLessThan(15);
    });

    test('keeps the formants', async () => {
      expect(
        Math.abs(
          measureFormantShiftSemitones(VOWEL, (await renderVoice()).left),
        ),
      ).toBeLessThan(0.6);
    });

    test('keeps the level', async () => {
      expect(
        Math.abs(measureLevelChangeDb(VOWEL, await renderVoice())),
      ).toBeLessThan(0.5);
    });

    test('has no DC offset', async () => {
      expect(
        Math.abs(mean(sliceSeconds((await renderVoice()).left, 0.1))),
      ).toBeLessThan(0.001);
    });
  },
);

test('an exact interval follows a flat singer', async () => {
  const {left} = await renderChoir(synthesizeVowel({pitchHz: 216}), {
    interval1: 4,
  });
  expect(measureWorstErrorCents(left, transposeHz(216, 4))).toBeLessThan(5);
});

test.each([
  ['a major third above C', 0, 4, 4],
  ['a minor third above E', 4, 4, 7],
  ['a major third above F', 5, 3, 9],
  ['a minor third below C', 12, -4, 9],
  ['a diminished fifth above B', 11, 7, 17],
])(
  'in C major, sings %s, in tune and with the vibrato',
  async (_, sungSemitones, interval1, expectedSemitones) => {
    const input = synthesizeVowel({
      pitchHz: transposeHz(C3_HZ, sungSemitones - 0.2),
      vibratoCents: 50,
      durationSec: 1.5,
    });
    const {left} = await renderChoir(input, {interval1, scale: MAJOR_SCALE});
    const offsetsCents = measureOffsetsCents(
      left,
      transposeHz(C3_HZ, expectedSemitones),
      {startSec: 0.5},
    );
    expect(Math.abs(mean(offsetsCents))).toBeLessThan(5);
    expect(Math.abs(measurePeak(offsetsCents) - 50)).toBeLessThan(12);
  },
);

test('in a key, holds its interval through a vibrato of a semitone', async () => {
  const input = synthesizeVowel({
    pitchHz: 440,
    vibratoCents: 100,
    durationSec: 2,
  });
  const {left} = await renderChoir(input, {interval1: 4, scale: MAJOR_SCALE});
  expect(
    measureWorstErrorCents(left, transposeHz(440, 3), {startSec: 0.8}),
  ).toBeLessThan(110);
});

test.each([1, 2, 3])('sings the first %d of its intervals', async voices => {
  const {left} = await renderChoir(VOWEL, {
    voices,
    interval1: 3,
    interval2: -5,
    interval3: 9,
  });
  const intervals = [3, -5, 9];
  expect(
    intervals.filter(semitones => measureIntervalDb(left, semitones) > -50),
  ).toEqual(intervals.slice(0, voices));
});

test('full spread puts the first two voices on opposite sides', async () => {
  const {left, right} = await renderChoir(VOWEL, {
    voices: 2,
    interval1: 4,
    interval2: -5,
    spread: 100,
  });
  expect(
    measureIntervalDb(left, 4) - measureIntervalDb(right, 4),
  ).toBeGreaterThan(30);
  expect(
    measureIntervalDb(right, -5) - measureIntervalDb(left, -5),
  ).toBeGreaterThan(30);
});

test('full humanize drifts a voice by less than a quarter of a semitone', async () => {
  const {left} = await renderChoir(
    synthesizeVowel({pitchHz: 220, durationSec: 3}),
    {interval1: 4, humanize: 100},
  );
  const driftCents = measureWorstErrorCents(left, transposeHz(220, 4));
  expect(driftCents).toBeGreaterThan(8);
  expect(driftCents).toBeLessThan(25);
});

test('a mix of 0 is the lead alone, with no delay', async () => {
  expect(
    measureMaxDifference((await renderChoir(VOWEL, {mix: 0})).left, VOWEL),
  ).toBe(0);
});

test('three voices and the lead do not add up on a sibilant', async () => {
  const input = synthesizeSibilant();
  const {left} = await renderChoir(input, {voices: 3, mix: 50, humanize: 100});
  expect(measureMaxDifference(left, input)).toBeLessThan(0.001);
});
