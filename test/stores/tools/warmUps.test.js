import fc from 'fast-check';
import range from 'lodash/range';
import sum from 'lodash/sum';
import {convertHzToMidi} from '../../../src/domain/music';
import {
  describeWarmUpStep,
  listWarmUpTones,
  moveHighNote,
  NOTE_LIMITS,
  NOTE_RANGES_BY_VOICE,
  planWarmUp,
  WARM_UP_PATTERNS,
} from '../../../src/domain/warmUps';
import {selectHasInput} from '../../../src/stores/slices/audio/selectors';
import {warmUpEdited} from '../../../src/stores/slices/tools';
import {
  selectIsWarmUpOn,
  selectWarmUpPlan,
  selectWarmUpSettings,
} from '../../../src/stores/slices/tools/selectors';
import {toggleWarmUp} from '../../../src/stores/slices/tools/thunks';
import {launchLooper} from '../../support/launchLooper';
import {measurePitchHz} from '../../support/measurePitch';
import {
  convertDbToGain,
  measurePeak,
  measureToneDb,
} from '../../support/measurements';
import {findOnsetFrames} from '../../support/onsets';
import {countFrames, sliceSeconds} from '../../support/signals';
import {waitUntil} from '../../support/waitUntil';

const STEP_SEC = 0.5;
const FIRST_NOTE_STEP = 2;

const launchWarmUp = async settings => {
  const app = await launchLooper();
  app.dispatch(warmUpEdited(settings));
  app.dispatch(toggleWarmUp());
  return app;
};

const sliceStep = (output, stepIndex) =>
  sliceSeconds(
    output,
    (stepIndex + 0.2) * STEP_SEC,
    (stepIndex + 0.7) * STEP_SEC,
  );

/** Returns the MIDI note that sounds in a step, to the nearest cent. */
const measureStepNote = (output, stepIndex) =>
  Number(
    convertHzToMidi(
      measurePitchHz(sliceStep(output, stepIndex), 48000),
    ).toFixed(2),
  );

test('the five-note scale in D plays D E F♯ G A and back, then again in E♭', async () => {
  const app = await launchWarmUp({key: 2});
  const output = await app.processSilence(13);
  const measureRound = firstStep =>
    range(firstStep, firstStep + 9).map(step => measureStepNote(output, step));

  expect(measureRound(2)).toEqual([50, 52, 54, 55, 57, 55, 54, 52, 50]);
  expect(measureRound(15)).toEqual([51, 53, 55, 56, 58, 56, 55, 53, 51]);
});

test.each(WARM_UP_PATTERNS)(
  '$name plays the notes that it shows as targets',
  async ({id, semitones}) => {
    const app = await launchWarmUp({patternId: id, key: 7});
    const output = await app.processSilence(9);
    const plan = selectWarmUpPlan(app.getState());
    const steps = range(FIRST_NOTE_STEP, FIRST_NOTE_STEP + semitones.length);

    expect(steps.map(step => measureStepNote(output, step))).toEqual(
      steps.map(step => describeWarmUpStep(plan, step).targetNote),
    );
  },
);

test('every warm-up reaches both ends of its range, and sings no note outside it', () => {
  const settings = fc.record({
    patternId: fc.constantFrom(...WARM_UP_PATTERNS.map(({id}) => id)),
    key: fc.nat(11),
    speed: fc.constant('fast'),
    noteRange: fc
      .tuple(
        fc.constantFrom(...Object.values(NOTE_RANGES_BY_VOICE)),
        fc.integer({min: 48, max: NOTE_LIMITS.max}),
      )
      .map(([noteRange, highNote]) => moveHighNote(noteRange, highNote)),
  });
  fc.assert(
    fc.property(settings, warmUp => {
      const notes = listWarmUpTones(planWarmUp(warmUp))
        .filter(({gain}) => gain === 1)
        .map(({frequencyHz}) => convertHzToMidi(frequencyHz));
      expect({
        lowNote: Math.min(...notes),
        highNote: Math.max(...notes),
      }).toEqual(warmUp.noteRange);
    }),
    {seed: 1, numRuns: 100},
  );
});

test('off screen, rounds start exactly 6.5 s apart with no help from JavaScript', async () => {
  const app = await launchWarmUp({});
  await app.phone.setForeground(false);
  await waitUntil(() => !selectHasInput(app.getState()));
  const {left} = app.phone.soundCard.process([
    new Float32Array(countFrames(20)),
  ]);

  // An attack starts from zero, so its first sound is one frame later.
  expect(findOnsetFrames(left, 0)).toEqual(
    [0, 6.5, 13, 19.5].map(timeSec => countFrames(timeSec) + 1),
  );
});

test("a bass's low E has over a tenth of its power above 500 Hz, for a phone speaker", async () => {
  const app = await launchWarmUp({
    key: 4,
    noteRange: NOTE_RANGES_BY_VOICE.Bass,
  });
  const tone = sliceStep(await app.processSilence(2), FIRST_NOTE_STEP);
  const powers = range(1, 40).map(
    harmonic => convertDbToGain(measureToneDb(tone, harmonic * 82.407)) ** 2,
  );

  expect(sum(powers.slice(6)) / sum(powers)).toBeGreaterThan(0.1);
});

test('no note or chord reaches the limiter', async () => {
  const app = await launchWarmUp({
    patternId: 'threeNoteHum',
    speed: 'fast',
    noteRange: {lowNote: NOTE_LIMITS.min, highNote: NOTE_LIMITS.max},
  });
  expect(measurePeak(await app.processSilence(135))).toBeLessThan(0.9);
});

test('stopping fades the tone out within 10 ms', async () => {
  const app = await launchWarmUp({});
  await app.processSilence(1.2);
  app.dispatch(toggleWarmUp());
  const output = await app.processSilence(1);

  expect(measurePeak(output)).toBeGreaterThan(0);
  expect(measurePeak(sliceSeconds(output, 0.01))).toBe(0);
});

test('a warm-up turns itself off after its last round', async () => {
  const app = await launchWarmUp({
    patternId: 'octaveArpeggio',
    noteRange: {lowNote: 48, highNote: 60},
  });
  await app.processSilence(6);
  expect(selectIsWarmUpOn(app.getState())).toBe(false);
});

test('the settings survive a restart, and the warm-up does not start again', async () => {
  const settings = {patternId: 'minorFive', key: 9, speed: 'slow'};
  const {phone} = await launchWarmUp(settings);
  await phone.setForeground(false);
  const {getState} = await launchLooper(phone);

  expect(selectWarmUpSettings(getState())).toMatchObject(settings);
  expect(selectIsWarmUpOn(getState())).toBe(false);
});
