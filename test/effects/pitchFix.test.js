import mean from 'lodash/mean';
import {synthesizeSinger, synthesizeVowel} from '../../dev/singer';
import {measureMaxDifference, measurePeak} from '../support/measurements';
import {sliceSeconds} from '../support/signals';
import {recordMeter, renderEffect} from './support/renderEffect';
import {
  measureFormantShiftSemitones,
  measureOffsetsCents,
  measureWorstErrorCents,
  transposeHz,
} from './support/voice';

const A3_HZ = 220;
const A3_MIDI_NOTE = 57;
const MAJOR_SCALE = 1;
const MAJOR_PENTATONIC_SCALE = 3;

const singAboveA3 = (semitones, options) =>
  synthesizeVowel({pitchHz: transposeHz(A3_HZ, semitones), ...options});

const renderPitchFix = async (input, params) =>
  (await renderEffect('pitchFix', {speed: 0, ...params}, input)).left;

test.each([-19, -12, 0, 7, 19, 27])(
  'hard tune holds a flat note with vibrato, %d semitones from A3',
  async semitones => {
    const output = await renderPitchFix(
      singAboveA3(semitones - 0.2, {vibratoCents: 25, breathiness: 0.1}),
    );
    expect(
      measureWorstErrorCents(output, transposeHz(A3_HZ, semitones)),
    ).toBeLessThan(10);
  },
);

test('hard tune reaches the next note of a legato step', async () => {
  const notes = [A3_MIDI_NOTE, A3_MIDI_NOTE + 2].map(midiNote => ({
    midiNote,
    durationSec: 0.4,
  }));
  const output = await renderPitchFix(
    synthesizeSinger({notes, detuneCents: 25}),
  );
  expect(
    measureWorstErrorCents(output, transposeHz(A3_HZ, 2), {startSec: 0.44}),
  ).toBeLessThan(10);
});

test.each([
  ['C', 0, 0],
  ['F', 5, 1],
  ['F sharp', 6, 1],
  ['E', 4, 0],
])('pulls to the nearest note of %s major', async (_, key, semitones) => {
  const output = await renderPitchFix(singAboveA3(0.8), {
    key,
    scale: MAJOR_SCALE,
  });
  expect(
    measureWorstErrorCents(output, transposeHz(A3_HZ, semitones)),
  ).toBeLessThan(5);
});

test('keeps the formants in a correction of 1.4 semitones', async () => {
  const input = singAboveA3(-12 + 1.4);
  const output = await renderPitchFix(input, {scale: MAJOR_PENTATONIC_SCALE});
  expect(measureWorstErrorCents(output, A3_HZ / 2)).toBeLessThan(5);
  expect(Math.abs(measureFormantShiftSemitones(input, output))).toBeLessThan(
    0.3,
  );
});

test.each([0, 10, 25])(
  'does not flutter midway between two notes with %d cents of vibrato',
  async vibratoCents => {
    const output = await renderPitchFix(
      singAboveA3(0.5, {vibratoCents, breathiness: 0.2, durationSec: 2}),
    );
    const offsetsCents = measureOffsetsCents(output, A3_HZ, {startSec: 0.3});
    expect(Math.max(...offsetsCents) - Math.min(...offsetsCents)).toBeLessThan(
      20,
    );
  },
);

test.each([30, 70])(
  'a slow speed centers the note and keeps %d cents of vibrato',
  async vibratoCents => {
    const output = await renderPitchFix(
      singAboveA3(-0.2, {vibratoCents, durationSec: 2}),
      {speed: 100},
    );
    const offsetsCents = measureOffsetsCents(output, A3_HZ, {startSec: 0.6});
    expect(Math.abs(mean(offsetsCents))).toBeLessThan(5);
    expect(measurePeak(offsetsCents)).toBeGreaterThan(0.85 * vibratoCents);
  },
);

test('half the amount removes half the error', async () => {
  const output = await renderPitchFix(singAboveA3(0.4), {amount: 50});
  expect(measureWorstErrorCents(output, transposeHz(A3_HZ, 0.2))).toBeLessThan(
    2,
  );
});

test('an amount of 0 passes the voice untouched', async () => {
  const input = singAboveA3(0.4);
  expect(
    measureMaxDifference(await renderPitchFix(input, {amount: 0}), input),
  ).toBeLessThan(1e-6);
});

test.each([
  ['inputPitchHz', 216],
  ['outputPitchHz', A3_HZ],
])("the meter's %s is %d", async (field, expectedHz) => {
  const input = sliceSeconds(synthesizeVowel({pitchHz: 216}), 0, 0.5);
  const readings = await recordMeter('pitchFix', {speed: 0}, input, field);
  expect(readings.at(-1)).toBeCloseTo(expectedHz, 1);
});
