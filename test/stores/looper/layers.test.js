import {concatSignals} from '../../../dev/samples';
import {laneChanged} from '../../../src/stores/slices/looper';
import {
  advanceLane,
  clearAllLanes,
  clearLane,
  toggleLaneMute,
  toggleLanePlayback,
  toggleLaneRecording,
  toggleLooperPlayback,
  undoLane,
} from '../../../src/stores/slices/looper/thunks';
import {settingsChanged} from '../../../src/stores/slices/settings';
import {toggleMetronome} from '../../../src/stores/slices/tools/thunks';
import {launchUnlockedLooper} from '../../support/launchLooper';
import {
  measureMaxDifference,
  measureMaxSecondDifference,
  measurePeak,
  measureToneDb,
} from '../../support/measurements';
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

let app;

const expectOnsetsInNextLap = async timesSec =>
  expect(findOnsetFrames(await app.processSilence(2))).toEqual(
    convertToFrames(timesSec),
  );

const runAndWaitForLoad = async action => {
  await action();
  await app.waitForStorage();
};

describe('with a one-bar loop on lane 1', () => {
  beforeEach(async () => {
    app = await launchUnlockedLooper();
    await app.savePass(0, createImpulses(2, [0.25]));
  });

  test('one switch steps a lane through record, play, overdub and play', async () => {
    const states = [];
    for (let pressCount = 0; pressCount < 4; pressCount++) {
      await app.dispatch(advanceLane(1));
      await app.processSilence(0.1);
      states.push(app.getLaneStates()[1]);
    }
    expect(states).toEqual(['recording', 'playing', 'overdubbing', 'playing']);
  });

  test('a longer take on another lane wraps to the loop', async () => {
    await app.savePass(1, createImpulses(6, [0.5, 3, 5.5]));

    expect(app.readLane(1)).toHaveLength(countFrames(2));
    await expectOnsetsInNextLap([0.25, 0.5, 1, 1.5]);
  });

  test('an overdub is heard on the next lap, while it still records', async () => {
    await app.dispatch(advanceLane(0));
    const output = await app.processInput(createImpulses(4, [1]));
    expect(findOnsetFrames(output)).toEqual(convertToFrames([0.25, 2.25, 3]));
  });

  test('an overdub on a stopped loop plays it from the start', async () => {
    await app.dispatch(toggleLooperPlayback());
    await app.processSilence(0.7);
    await app.dispatch(toggleLaneRecording(0));
    await app.processInput(createImpulses(2, [1]));
    await expectOnsetsInNextLap([0.25, 1]);
  });

  test('a lane that is started again joins the others in phase', async () => {
    await app.savePass(1, createImpulses(2, [1.5]));
    await app.dispatch(toggleLanePlayback(1));
    await app.processSilence(3);
    await app.dispatch(toggleLanePlayback(1));
    await expectOnsetsInNextLap([0.5, 1.25]);
  });

  test('the position and the beat change no state, so they re-render no screen', async () => {
    app.dispatch(toggleMetronome());
    const {looper, tools} = app.getState();
    await app.processSilence(4);

    expect(app.getState().looper).toBe(looper);
    expect(app.getState().tools).toBe(tools);
  });

  test('a stopped loop is silent', async () => {
    await app.dispatch(toggleLooperPlayback());
    await expectOnsetsInNextLap([]);
  });

  test('a stopped loop plays again from its start', async () => {
    await app.processSilence(1.3);
    await app.dispatch(toggleLooperPlayback());
    await app.dispatch(toggleLooperPlayback());
    await expectOnsetsInNextLap([0.25]);
  });

  test('a muted lane is silent', async () => {
    await app.dispatch(toggleLaneMute(0));
    await expectOnsetsInNextLap([]);
  });

  test('volume scales the lane', async () => {
    app.dispatch(laneChanged({index: 0, volume: 0.5}));
    expect(measurePeak(await app.processSilence(2))).toBeCloseTo(0.25);
  });

  test('a cleared lane is silent', async () => {
    await app.dispatch(clearLane(0));
    await expectOnsetsInNextLap([]);
  });

  test('a clear can be undone from its notice', async () => {
    await app.dispatch(clearAllLanes());
    await app.processSilence(1);
    await runAndWaitForLoad(app.notices.at(-1).onUndo);
    await app.dispatch(toggleLooperPlayback());
    await expectOnsetsInNextLap([0.25]);
  });

  test('undoing a clear brings back the pass that it cut short', async () => {
    await app.dispatch(advanceLane(1));
    await app.processInput(createImpulses(2, [1]));
    await app.dispatch(clearLane(1));
    await app.processSilence(2);
    await runAndWaitForLoad(() => app.dispatch(undoLane(1)));
    await expectOnsetsInNextLap([0.25, 1]);
  });

  test('undoing a clear is refused once a new loop has replaced it', async () => {
    await app.dispatch(clearLane(0));
    const {onUndo} = app.notices.at(-1);
    await app.savePass(1, createImpulses(4, [1]));
    await onUndo();

    expect(app.getLastMessage()).toMatch('Lane 1 cannot be restored');
    expect(app.getLaneStates()).toEqual(['empty', 'playing', 'empty', 'empty']);
  });

  test('after every lane is cleared, the next take sets a new length', async () => {
    await app.dispatch(clearAllLanes());
    await app.savePass(0, createImpulses(4, [3]));

    expect(app.readLane(0)).toHaveLength(countFrames(4));
    expect(findOnsetFrames(app.readLane(0))).toEqual([countFrames(3)]);
  });

  test('undo removes only the last overdub', async () => {
    await app.savePass(0, createImpulses(2, [0.5]));
    await app.savePass(0, createImpulses(2, [1]));
    await runAndWaitForLoad(() => app.dispatch(undoLane(0)));
    await expectOnsetsInNextLap([0.25, 0.5]);
  });
});

test('each layer keeps the chain that it was sung through', async () => {
  app = await launchUnlockedLooper();
  app.loadChain([
    {effectType: 'pitchFix', params: {scale: 0, speed: 0, amount: 100}},
  ]);
  await app.savePass(0, createSine({frequencyHz: 215, seconds: 2}));
  app.loadChain([]);
  await app.savePass(1, createSine({frequencyHz: 322, seconds: 2}));
  const output = await app.processSilence(2);

  expect(measureToneDb(output, 220)).toBeGreaterThan(-15);
  expect(measureToneDb(output, 215)).toBeLessThan(-35);
  expect(measureToneDb(output, 322)).toBeGreaterThan(-15);
});

test('no control makes a click in a held note', async () => {
  app = await launchUnlockedLooper();
  const note = createSine({frequencyHz: 220.25, seconds: 2});
  await app.savePass(0, note);
  const actions = [
    toggleLaneMute(0),
    toggleLaneMute(0),
    laneChanged({index: 0, volume: 0.6}),
    advanceLane(0),
    advanceLane(0),
    toggleLooperPlayback(),
    toggleLooperPlayback(),
    () => runAndWaitForLoad(() => app.dispatch(undoLane(0))),
    clearLane(0),
  ];
  const outputs = [];
  for (const [index, action] of actions.entries()) {
    await app.dispatch(action);
    const input = sliceSeconds(note, index * 0.211, (index + 1) * 0.211);
    outputs.push(await app.processInput(input));
  }

  expect(measureMaxSecondDifference(concatSignals(...outputs))).toBeLessThan(
    0.001,
  );
});

test('laps of unequal length make no click, at a tempo whose bar is not whole frames', async () => {
  app = await launchUnlockedLooper();
  app.dispatch(settingsChanged({metronomeBpm: 131}));
  await app.savePass(0, createSine({seconds: 2}));
  const note = createSine({amplitude: 0.1, seconds: 8});
  await app.recordPass(1, note);
  await app.processInput(note);

  expect(measureMaxSecondDifference(await app.processSilence(20))).toBeLessThan(
    0.001,
  );
});

describe('on a route with 150 ms of delay', () => {
  const DELAY_SEC = 0.15;

  beforeEach(async () => {
    app = await launchUnlockedLooper({
      soundCardOptions: {inputLatencyMs: 30, outputLatencyMs: 120},
    });
  });

  test('a first take sung on the click lands on the beat', async () => {
    app.dispatch(toggleMetronome());
    await app.savePass(0, createImpulses(2, [0.5 + DELAY_SEC]));
    expect(findOnsetFrames(app.readLane(0))).toEqual([countFrames(0.5)]);
  });

  test('a layer sung with the loop lands on it, also across the seam', async () => {
    await app.savePass(0, createImpulses(2, [0.5, 1.95]));
    const heardLap = await app.processSilence(2);
    await app.savePass(
      1,
      concatSignals(createSilence({seconds: DELAY_SEC}), heardLap),
    );

    expect(findOnsetFrames(app.readLane(1))).toEqual(
      convertToFrames([0.5, 1.95]),
    );
  });

  test('a note held for one lap of overdub has no gap', async () => {
    await app.savePass(0, createSilence({seconds: 2}));
    const note = createSine({seconds: 2});
    await app.recordPass(1, note);
    await app.processInput(note);

    expect(
      measureMaxDifference(await app.processSilence(2), note),
    ).toBeLessThan(1e-4);
  });
});
