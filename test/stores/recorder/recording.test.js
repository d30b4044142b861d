import {concatSignals} from '../../../dev/samples';
import {chainEdited} from '../../../src/stores/actions';
import {selectAccess} from '../../../src/stores/slices/entitlements/selectors';
import {selectEffectiveLiveChain} from '../../../src/stores/slices/live/selectors';
import {
  projectChanged,
  recorderStateChanged,
} from '../../../src/stores/slices/recorder';
import {
  selectArmedInputs,
  selectIsRecording,
  selectTracks,
} from '../../../src/stores/slices/recorder/selectors';
import {
  addTrack,
  setInputChannel,
  toggleArm,
} from '../../../src/stores/slices/recorder/trackThunks';
import {
  returnToStart,
  stopTransport,
  toggleRecording,
} from '../../../src/stores/slices/recorder/transportThunks';
import {
  settingsChanged,
  songKeyEdited,
} from '../../../src/stores/slices/settings';
import {createTestPhone} from '../../support/createTestPhone';
import {
  createRegionSec,
  launchRecorder,
  launchUnlockedRecorder,
} from '../../support/launchRecorder';
import {
  measureMaxDifference,
  measureMaxSecondDifference,
} from '../../support/measurements';
import {
  countFrames,
  createImpulse,
  createNoise,
  createSilence,
  createSine,
  sliceSeconds,
} from '../../support/signals';
import {waitUntil} from '../../support/waitUntil';

const launchWithTwoArmedTracks = async () => {
  const app = await launchUnlockedRecorder({accessoryIds: ['usbInterface']});
  await app.dispatch(addTrack());
  await app.dispatch(toggleArm(app.getTrack(0).id));
  return app;
};

test('acceptance 5: two armed tracks each record their own channel for 10 s', async () => {
  const app = await launchWithTwoArmedTracks();
  const channels = [1, 2].map(seed => createNoise({seed, seconds: 10}));

  await app.recordTake(channels);

  channels.forEach((channel, index) => {
    const {clips} = app.getTrack(index);
    expect(clips).toMatchObject([
      {startSample: 0, lengthSamples: countFrames(10)},
    ]);
    expect(measureMaxDifference(app.readFile(clips[0].filePath), channel)).toBe(
      0,
    );
  });
});

describe('a punch from 2 s to 4 s', () => {
  const newSignal = createSine({frequencyHz: 331, seconds: 5.5});
  let app;
  let before;
  beforeEach(async () => {
    app = await launchRecorder();
    await app.recordTake(createSine({frequencyHz: 220.1, seconds: 6}));
    before = await app.exportSamples();
    app.dispatch(
      projectChanged({
        punchRegion: createRegionSec(2, 4),
        isPunchEnabled: true,
      }),
    );
  });

  const exportPunched = async () => {
    await app.startTake(newSignal);
    await app.waitForTakeEnd();
    return app.exportSamples();
  };

  test('acceptance 6: only that span changes', async () => {
    const after = await exportPunched();

    const measureDifference = (expected, ...span) =>
      measureMaxDifference(
        sliceSeconds(after, ...span),
        sliceSeconds(expected, ...span),
      );
    expect(measureDifference(before, 0, 2)).toBe(0);
    expect(measureDifference(before, 4)).toBe(0);
    expect(measureDifference(newSignal, 2.01, 3.99)).toBeLessThan(1e-6);
  });

  test('crossfades for 10 ms inside each marker', async () => {
    const after = await exportPunched();

    for (const frame of [countFrames(2.005), countFrames(3.995)]) {
      expect(after[frame]).toBeCloseTo(
        (before[frame] + newSignal[frame]) / 2,
        3,
      );
    }
    expect(measureMaxSecondDifference(after)).toBeLessThan(0.002);
  });

  test('changes nothing if it is stopped in the pre-roll', async () => {
    const {clips} = app.getTrack();

    await app.recordTake(createNoise());

    expect(app.getTrack().clips).toBe(clips);
    expect(app.getLastMessage()).toMatch('before the punch-in point');
    await waitUntil(() => app.listFileNames().length === 1);
  });
});

test('a second take continues where the first ended', async () => {
  const app = await launchRecorder();

  await app.recordTake(createNoise());
  await app.recordTake(createNoise());

  expect(app.getTrack().clips.map(clip => clip.startSample)).toEqual([
    0,
    countFrames(1),
  ]);
});

test('a take on a new track starts at the beginning', async () => {
  const app = await launchUnlockedRecorder();
  await app.recordTake(createNoise());

  await app.dispatch(addTrack());
  await app.recordTake(createNoise());

  expect(app.getTrack(1).clips).toMatchObject([{startSample: 0}]);
});

test('a take over earlier audio offers to bring it back', async () => {
  const app = await launchRecorder();
  await app.recordTake(createNoise());
  const {clips} = app.getTrack();
  await app.dispatch(returnToStart());

  await app.recordTake(createNoise());
  await app.notices.at(-1).onUndo();

  expect(app.getTrack().clips).toEqual(clips);
});

test('a take is moved earlier by the delay of the route', async () => {
  const soundCardOptions = {inputLatencyMs: 20, outputLatencyMs: 30};
  const app = await launchRecorder(createTestPhone({soundCardOptions}));

  await app.recordTake(
    concatSignals(createSilence({seconds: 0.55}), createImpulse()),
  );

  const samples = await app.exportSamples();
  expect(samples.findIndex(sample => sample > 0.4)).toBe(countFrames(0.5));
});

describe('arming', () => {
  test('moves to the pressed track on a one-channel input, and says why', async () => {
    const app = await launchUnlockedRecorder();
    await app.dispatch(addTrack());

    await app.dispatch(toggleArm(app.getTrack(0).id));

    expect(app.getProject().tracks.map(track => track.armed)).toEqual([
      true,
      false,
    ]);
    expect(app.getLastMessage()).toMatch('records 1 track at a time');
  });

  test('swaps channels when a track takes the channel of another', async () => {
    const app = await launchWithTwoArmedTracks();

    await app.dispatch(
      setInputChannel({trackId: app.getTrack(0).id, channelIndex: 1}),
    );

    expect(selectArmedInputs(app.getState())).toMatchObject([
      {channelIndex: 1},
      {channelIndex: 0},
    ]);
  });
});

describe('a recording is refused', () => {
  const expectRefusal = async (app, message) => {
    await app.dispatch(toggleRecording());
    expect(app.getLastMessage()).toMatch(message);
    expect(selectIsRecording(app.getState())).toBe(false);
    expect(app.getProject().pendingTakes).toEqual([]);
    expect(app.listFileNames()).toEqual([]);
  };

  test('without the microphone', async () => {
    const phone = createTestPhone({
      permissionStatuses: {microphone: 'blocked'},
    });
    await expectRefusal(await launchRecorder(phone), 'Allow the microphone');
  });

  test('with under 200 MB free', async () => {
    const app = await launchRecorder();
    app.phone.hardware.setFreeBytes(199e6);
    await expectRefusal(app, 'Storage is low');
  });

  test('with no armed track', async () => {
    const app = await launchRecorder();
    await app.dispatch(toggleArm(app.getTrack().id));
    await expectRefusal(app, 'Arm a track first');
  });

  test('if its row cannot be saved', async () => {
    const app = await launchRecorder();
    jest
      .spyOn(app.phone.installation.connection, 'runAsync')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await expectRefusal(app, 'disk I/O error');
  });
});

test.each([
  ['unplugged', hardware => hardware.setAccessoryPlugged('headphones', false)],
  ['a call', hardware => hardware.setCallActive(true)],
])(
  'the take so far is kept when the cause of the stop is: %s',
  async (cause, interrupt) => {
    const app = await launchRecorder();
    await app.startTake(createNoise());

    await interrupt(app.phone.hardware);
    await app.waitForTakeEnd();

    expect(app.getTrack().clips).toMatchObject([
      {lengthSamples: countFrames(1)},
    ]);
    expect(app.getLastMessage()).toMatch(new RegExp(`${cause}.*is kept`));
  },
);

test('a double tap on record starts one take', async () => {
  const app = await launchRecorder();

  await Promise.all([
    app.dispatch(toggleRecording()),
    app.dispatch(toggleRecording()),
  ]);
  await app.pumpInput(createNoise());
  await app.stopTake();

  expect(app.getTrack().clips).toMatchObject([{lengthSamples: countFrames(1)}]);
});

test('a stop that arrives while a take is starting ends it', async () => {
  const app = await launchRecorder();

  await Promise.all([
    app.dispatch(toggleRecording()),
    app.dispatch(stopTransport()),
  ]);
  await app.pumpInput(createSilence());
  await app.waitForTakeEnd();

  expect(app.getProject()).toMatchObject({
    pendingTakes: [],
    tracks: [{clips: []}],
  });
});

test('a refund does not disturb a take, and locks its second track until the next purchase', async () => {
  const app = await launchWithTwoArmedTracks();
  await app.startTake([createNoise(), createNoise()]);

  app.phone.storeControls.refundEverything();
  await waitUntil(() => !selectAccess(app.getState()).hasRecorder);
  expect(selectTracks(app.getState())).toHaveLength(2);
  await app.pumpInput([createNoise(), createNoise()]);
  await app.stopTake();
  expect(selectTracks(app.getState())).toHaveLength(1);

  const {getState, getTrack, readFile} = await launchRecorder(app.phone);
  app.phone.storeControls.unlockEverything();
  await waitUntil(() => selectTracks(getState()).length === 2);
  expect(readFile(getTrack(1).clips[0].filePath)).toHaveLength(countFrames(2));
});

test('a track follows the chain, key and tempo of Live until its first take', async () => {
  const app = await launchRecorder();
  const setLiveEffect = effectType =>
    app.dispatch(
      chainEdited({edit: {type: 'setEffect', index: 3, effectType}}),
    );
  app.dispatch(recorderStateChanged({isTabActive: true}));
  setLiveEffect('pitchFix');
  app.dispatch(songKeyEdited({key: 9}));
  app.dispatch(settingsChanged({metronomeBpm: 90}));
  const chainWhileSinging = selectEffectiveLiveChain(app.getState());

  await app.recordTake(createSine());
  setLiveEffect('chorus');
  app.dispatch(settingsChanged({metronomeBpm: 140}));

  expect(app.getTrack().chain).toEqual(chainWhileSinging);
  expect(app.getTrack().chain.slots[3].params.key).toBe(9);
  expect(app.getProject().bpm).toBe(90);
});
