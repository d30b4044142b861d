import times from 'lodash/times';
import {addTap, getTappedBpm} from '../../../src/domain/metronome';
import {
  advanceLane,
  toggleLooperPlayback,
} from '../../../src/stores/slices/looper/thunks';
import {
  createProject,
  openProject,
} from '../../../src/stores/slices/recorder/projectThunks';
import {
  seekTo,
  togglePlayback,
} from '../../../src/stores/slices/recorder/transportThunks';
import {settingsChanged} from '../../../src/stores/slices/settings';
import {toolsChanged} from '../../../src/stores/slices/tools';
import {
  selectIsMetronomeOn,
  selectTempoBpm,
} from '../../../src/stores/slices/tools/selectors';
import {toggleMetronome} from '../../../src/stores/slices/tools/thunks';
import {createTestPhone} from '../../support/createTestPhone';
import {launchLooper, launchUnlockedLooper} from '../../support/launchLooper';
import {
  launchRecorder,
  launchUnlockedRecorder,
} from '../../support/launchRecorder';
import {measureMaxDifference, measurePeak} from '../../support/measurements';
import {
  convertToFrames,
  createImpulses,
  findOnsetFrames,
} from '../../support/onsets';
import {
  countFrames,
  createSilence,
  createSine,
  sliceSeconds,
} from '../../support/signals';

const launchClicking = async (settings, phone) => {
  const app = await launchLooper(phone);
  app.dispatch(settingsChanged({...settings}));
  app.dispatch(toggleMetronome());
  return app;
};

test.each([
  [40, 48000],
  [131, 44100],
  [240, 48000],
])(
  'at %i BPM and %i Hz each click starts within a frame of its time',
  async (metronomeBpm, sampleRateHz) => {
    const app = await launchClicking(
      {metronomeBpm},
      createTestPhone({soundCardOptions: {sampleRateHz}}),
    );
    expect(findOnsetFrames(await app.processSilence(12))).toEqual(
      times(Math.ceil(metronomeBpm / 5), beat =>
        Math.ceil((beat * 60 * sampleRateHz) / metronomeBpm),
      ),
    );
  },
);

test.each([2, 3, 7])('the first of %i beats is accented', async beatsPerBar => {
  const app = await launchClicking({beatsPerBar});
  const output = await app.processSilence(7.5);
  const isAccented = beat =>
    measurePeak(sliceSeconds(output, beat / 2, (beat + 1) / 2)) >
    0.9 * measurePeak(output);

  expect(times(15, isAccented)).toEqual(
    times(15, beat => beat % beatsPerBar === 0),
  );
});

test('a tempo change in mid-beat neither repeats nor skips a click', async () => {
  const app = await launchClicking();
  await app.processSilence(0.75);
  app.dispatch(settingsChanged({metronomeBpm: 60}));
  expect(findOnsetFrames(await app.processSilence(2))).toEqual(
    convertToFrames([0.5, 1.5]),
  );
});

test('the volume scales the click', async () => {
  const app = await launchClicking();
  const defaultPeak = measurePeak(await app.processSilence(2));
  app.dispatch(toolsChanged({clickVolume: 35}));
  expect(measurePeak(await app.processSilence(2))).toBeCloseTo(defaultPeak / 2);
});

test('unplugging stops the click', async () => {
  const app = await launchClicking();
  await app.phone.hardware.setAccessoryPlugged('headphones', false);

  expect(measurePeak(await app.processSilence(1))).toBe(0);
  expect(selectIsMetronomeOn(app.getState())).toBe(false);
});

describe('with a loop at 120 BPM and the metronome set to 60', () => {
  let app;

  beforeEach(async () => {
    app = await launchUnlockedLooper();
    await app.savePass(0, createSilence({seconds: 2}));
    app.dispatch(settingsChanged({metronomeBpm: 60}));
    await app.processSilence(0.25);
    app.dispatch(toggleMetronome());
  });

  test('the click joins the running loop, at its tempo', async () => {
    expect(selectTempoBpm(app.getState())).toBe(120);
    expect(findOnsetFrames(await app.processSilence(1))).toEqual(
      convertToFrames([0.25, 0.75]),
    );
  });

  test('the click returns to its own tempo when the loop stops', async () => {
    await app.dispatch(toggleLooperPlayback());
    const [firstFrame, secondFrame] = findOnsetFrames(
      await app.processSilence(2),
    );

    expect(selectTempoBpm(app.getState())).toBe(60);
    expect(secondFrame - firstFrame).toBe(48000);
  });
});

describe('with the recorder', () => {
  test('the click is heard while recording, and is in neither take nor export', async () => {
    const app = await launchRecorder();
    const note = createSine({amplitude: 0.005, seconds: 2});
    app.dispatch(toggleMetronome());
    const {left} = await app.startTake(note);
    await app.stopTake();

    expect(findOnsetFrames(left)).toEqual(convertToFrames([0, 0.5, 1, 1.5]));
    expect(measureMaxDifference(await app.exportSamples(), note)).toBeLessThan(
      0.005,
    );
  });

  test("the click falls on the beats of the project's timeline", async () => {
    const app = await launchRecorder();
    await app.recordTake(createSilence({seconds: 3}));
    app.dispatch(toggleMetronome());
    await app.pumpInput(createSilence({seconds: 0.1}));
    await app.dispatch(seekTo(countFrames(1.3)));
    await app.dispatch(togglePlayback());
    const {left} = await app.pumpInput(createSilence());

    expect(findOnsetFrames(left)).toEqual(convertToFrames([0.2, 0.7]));
  });

  test('a running loop moves to the timeline together with the click', async () => {
    const app = await launchUnlockedRecorder();
    app.dispatch(toggleMetronome());
    await app.dispatch(advanceLane(0));
    await app.pumpInput(createImpulses(2, [0.25]));
    await app.dispatch(advanceLane(0));
    await app.pumpInput(createSilence({seconds: 0.8}));
    const {left} = await app.startTake(createSilence());

    expect(findOnsetFrames(left)).toEqual(convertToFrames([0, 0.25, 0.5]));
  });

  test('opening a project sets the metronome to the tempo of its takes', async () => {
    const app = await launchRecorder();
    const {id} = app.getProject();
    app.dispatch(settingsChanged({metronomeBpm: 90}));
    await app.recordTake(createSilence());
    await app.dispatch(createProject('Faster song'));
    app.dispatch(settingsChanged({metronomeBpm: 150}));
    await app.dispatch(openProject(id));

    expect(selectTempoBpm(app.getState())).toBe(90);
  });
});

test.each([
  ['one tap sets nothing', [0], null],
  ['uneven taps are averaged', [0, 590, 1210, 1800], 100],
  ['a pause starts again', [0, 300, 5000, 6000], 60],
  ['fast taps stop at the limit', [0, 100], 240],
])('tap tempo: %s', (_, timesMs, expectedBpm) => {
  expect(getTappedBpm(timesMs.reduce(addTap, []))).toBe(expectedBpm);
});
