import {renderTimed} from '../../dev/render/renderTimed';
import {concatSignals} from '../../dev/samples';
import {
  VOICE_TYPES,
  synthesizeBreath,
  synthesizeSibilant,
  synthesizeSinger,
  synthesizeVowel,
} from '../../dev/singer';
import {
  measureLevelChangeDb,
  measureMaxDifference,
  measureMaxSecondDifference,
} from '../support/measurements';
import {
  countFrames,
  createSignal,
  createSilence,
  sliceSeconds,
} from '../support/signals';
import {renderEffect} from './support/renderEffect';
import {measurePhraseDelayMs} from './support/voice';

const {PI, abs, floor, sin} = Math;

const PHRASES = Object.keys(VOICE_TYPES).map(voiceType => [
  voiceType,
  sliceSeconds(synthesizeSinger({voiceType}), 0, 3.6),
]);

// Four sines a second, each under its own fade, so that any treble in the output is a click.
const SMOOTH_NOTES = createSignal(
  time =>
    0.25 *
    sin(4 * PI * time) ** 2 *
    sin(2 * PI * [114, 228, 170, 135][floor(4 * time)] * time),
);

const findOnsetFrame = samples =>
  samples.findIndex(sample => abs(sample) > 0.01);

describe.each([
  ['pitchFix', {speed: 0, scale: 3}],
  ['choir', {voices: 1, interval1: 7, mix: 100}],
  ['choir', {voices: 1, interval1: -12, mix: 100}],
  ['morph', {formant: 4}],
  ['morph', {formant: -7}],
])('%s with %j', (effectType, params) => {
  const render = (input, options) =>
    renderEffect(effectType, params, input, options);

  test.each([
    ['a sibilant', synthesizeSibilant()],
    ['a breath', synthesizeBreath()],
  ])('passes %s untouched', async (_, input) => {
    expect(
      measureMaxDifference((await render(input)).left, input),
    ).toBeLessThan(1e-6);
  });

  test('releases the note within 40 ms of a following sibilant', async () => {
    const input = concatSignals(
      synthesizeVowel({durationSec: 0.3}),
      synthesizeSibilant({durationSec: 0.2, peakDb: -16}),
    );
    const {left} = await render(input);
    expect(
      measureMaxDifference(sliceSeconds(left, 0.34), sliceSeconds(input, 0.34)),
    ).toBeLessThan(1e-6);
  });

  test.each([70, 220, 880])(
    'does not delay a sudden onset at %d Hz',
    async pitchHz => {
      const input = concatSignals(
        createSilence({seconds: 0.1}),
        sliceSeconds(synthesizeVowel({pitchHz, durationSec: 0.3}), 0.1),
      );
      const {left} = await render(input);
      expect(abs(findOnsetFrame(left) - findOnsetFrame(input))).toBeLessThan(
        countFrames(0.0002),
      );
    },
  );

  test('adds no click where notes start and end', async () => {
    const {left} = await render(SMOOTH_NOTES);
    expect(measureMaxSecondDifference(left)).toBeLessThan(0.002);
  });

  test.each(PHRASES)(
    'keeps the level of a %s within 1 dB',
    async (_, input) => {
      expect(
        abs(measureLevelChangeDb(input, await render(input))),
      ).toBeLessThan(1);
    },
  );

  test.each(PHRASES)(
    'reports its delay on a %s within 1.5 ms',
    async (_, input) => {
      const {left, latencyMs} = await renderTimed(input, {
        slots: [{effectType, params}],
      });
      expect(abs(latencyMs - measurePhraseDelayMs(input, left))).toBeLessThan(
        1.5,
      );
    },
  );

  test('delays an alto by under 2.5 ms', async () => {
    const input = new Map(PHRASES).get('alto');
    expect(
      measurePhraseDelayMs(input, (await render(input)).left),
    ).toBeLessThan(2.5);
  });
});
