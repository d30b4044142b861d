import {selectRoute} from '../../../src/stores/slices/audio/selectors';
import {applyRoute} from '../../../src/stores/slices/audio/thunks';
import {
  copySelection,
  cutSelection,
  clearTrack,
  deleteSelection,
  measurePeak,
  normalizeSelection,
  pasteClipboard,
  redoEdit,
  undoEdit,
} from '../../../src/stores/slices/recorder/editThunks';
import {createProject} from '../../../src/stores/slices/recorder/projectThunks';
import {selectPositionFrame} from '../../../src/stores/slices/recorder/selectors';
import {addTrack} from '../../../src/stores/slices/recorder/trackThunks';
import {
  createRegionSec,
  launchUnlockedRecorder,
} from '../../support/launchRecorder';
import {
  convertDbToGain,
  convertGainToDb,
  measureMaxDifference,
  measurePeakDb,
} from '../../support/measurements';
import {
  countFrames,
  createNoise,
  createSilence,
  createSine,
  sliceSeconds,
} from '../../support/signals';

const noise = createNoise({seconds: 3});

/** Records `input` and selects its second second. */
const launchWithSelection = async (input = noise) => {
  const app = await launchUnlockedRecorder();
  await app.recordTake(input);
  return {
    ...app,
    selection: {trackId: app.getTrack().id, region: createRegionSec(1, 2)},
  };
};

test('acceptance 7: normalize takes a peak of -12 dBFS to -0.1 dBFS', async () => {
  const app = await launchWithSelection(
    createSine({amplitude: convertDbToGain(-12), seconds: 3}),
  );

  await app.dispatch(normalizeSelection(app.selection));

  const samples = await app.exportSamples();
  expect(measurePeakDb(sliceSeconds(samples, 1, 2))).toBeCloseTo(-0.1, 2);
  expect(measurePeakDb(sliceSeconds(samples, 0, 1))).toBeCloseTo(-12, 2);
  expect(
    convertGainToDb(await app.dispatch(measurePeak(app.selection))),
  ).toBeCloseTo(-0.1, 2);
});

test('normalize does nothing on silence', async () => {
  const app = await launchWithSelection(createSilence({seconds: 3}));
  const {clips} = app.getTrack();

  await app.dispatch(normalizeSelection(app.selection));

  expect(app.getTrack().clips).toBe(clips);
  expect(app.getLastMessage()).toMatch('silent');
});

test('a cut leaves silence and can be pasted on another track', async () => {
  const app = await launchWithSelection();
  await app.dispatch(addTrack());

  await app.dispatch(cutSelection(app.selection));
  await app.dispatch(
    pasteClipboard({trackId: app.getTrack(1).id, startFrame: countFrames(4)}),
  );

  const samples = await app.exportSamples();
  expect(measurePeakDb(sliceSeconds(samples, 1, 2))).toBe(-Infinity);
  expect(
    measureMaxDifference(
      sliceSeconds(samples, 4, 5),
      sliceSeconds(noise, 1, 2),
    ),
  ).toBeLessThan(1e-6);
});

test('a double tap on cut keeps the audio in the paste buffer', async () => {
  const app = await launchWithSelection();
  const original = await app.exportSamples();

  app.dispatch(cutSelection(app.selection));
  app.dispatch(cutSelection(app.selection));
  await app.dispatch(
    pasteClipboard({...app.selection, ...app.selection.region}),
  );

  expect(
    measureMaxDifference(await app.exportSamples(), original),
  ).toBeLessThan(1e-6);
});

test('a paste from a project with another sample rate is refused', async () => {
  const app = await launchWithSelection();
  const route = {...selectRoute(app.getState()), sampleRateHz: 44100};
  app.dispatch(applyRoute(route));
  app.dispatch(copySelection(app.selection));
  await app.dispatch(createProject('Second'));

  await app.dispatch(
    pasteClipboard({trackId: app.getTrack().id, startFrame: 0}),
  );

  expect(app.getLastMessage()).toMatch('another sample rate');
  expect(app.getTrack().clips).toEqual([]);
});

test('undo and redo step through edits and takes', async () => {
  const app = await launchWithSelection();
  const recordedClips = app.getTrack().clips;
  await app.dispatch(deleteSelection(app.selection));
  const editedClips = app.getTrack().clips;

  const clipLists = [];
  for (const step of [undoEdit, undoEdit, undoEdit, redoEdit, redoEdit]) {
    await app.dispatch(step());
    clipLists.push(app.getTrack().clips);
  }

  expect(clipLists).toEqual([
    recordedClips,
    [],
    [],
    recordedClips,
    editedClips,
  ]);
});

test('the playhead returns when the audio before it is removed', async () => {
  const app = await launchWithSelection();

  await app.dispatch(clearTrack(app.getTrack().id));

  expect(selectPositionFrame(app.getState())).toBe(0);
});
