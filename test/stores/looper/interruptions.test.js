import {
  selectBackgroundMode,
  selectHasInput,
  selectRoute,
} from '../../../src/stores/slices/audio/selectors';
import {advanceLane} from '../../../src/stores/slices/looper/thunks';
import {settingsChanged} from '../../../src/stores/slices/settings';
import {launchLooper, launchUnlockedLooper} from '../../support/launchLooper';
import {
  measureMaxSecondDifference,
  measurePeak,
} from '../../support/measurements';
import {
  convertToFrames,
  createImpulses,
  findOnsetFrames,
} from '../../support/onsets';
import {countFrames, createSine} from '../../support/signals';
import {waitUntil} from '../../support/waitUntil';

describe.each([
  ['unplugged', hardware => hardware.setAccessoryPlugged('headphones', false)],
  ['a call', hardware => hardware.setCallActive(true)],
])('%s', (cause, interrupt) => {
  let app;

  const interruptPass = async input => {
    await app.dispatch(advanceLane(0));
    await app.processInput(input);
    await interrupt(app.phone.hardware);
    await app.waitForStorage();
  };

  beforeEach(async () => {
    app = await launchUnlockedLooper();
  });

  test('ends a first take, keeps it and says why', async () => {
    await interruptPass(createImpulses(3.5, [3]));

    expect(app.readLane(0)).toHaveLength(countFrames(4));
    expect(findOnsetFrames(app.readLane(0))).toEqual([countFrames(3)]);
    expect(app.getLaneStates()[0]).toBe('stopped');
    expect(app.getLastMessage()).toMatch(cause);
  });

  test('ends an overdub without leaving a click in the lane', async () => {
    await app.savePass(0, createImpulses(2, []));
    await interruptPass(createSine({seconds: 2.501}));

    expect(measurePeak(app.readLane(0))).toBeCloseTo(0.5);
    expect(measureMaxSecondDifference(app.readLane(0))).toBeLessThan(0.001);
  });
});

test('after unplugging, the loop does not play from the speaker', async () => {
  const app = await launchUnlockedLooper();
  await app.savePass(0, createImpulses(2, [0.1]));
  await app.phone.hardware.setAccessoryPlugged('headphones', false);
  expect(measurePeak(await app.processSilence(2))).toBe(0);
});

test('a new buffer size ends the pass, and the loop plays on in phase', async () => {
  const app = await launchUnlockedLooper();
  await app.savePass(0, createImpulses(2, [1.5]));
  await app.dispatch(advanceLane(0));
  await app.processInput(createImpulses(1, [0.5]));
  app.dispatch(settingsChanged({bufferFrames: 512}));
  await waitUntil(() => selectRoute(app.getState()).bufferFrames === 512);
  await app.waitForStorage();

  expect(app.getLaneStates()[0]).toBe('playing');
  expect(findOnsetFrames(await app.processSilence(2))).toEqual(
    convertToFrames([0.5, 1.5]),
  );
});

test('a running loop stays in phase when an interface with another sample rate is plugged in', async () => {
  const app = await launchUnlockedLooper();
  await app.savePass(0, createImpulses(2, [1.5]));
  await app.processSilence(1);
  app.phone.soundCard.sampleRateHz = 44100;
  await app.phone.hardware.setAccessoryPlugged('usbInterface', true);
  await waitUntil(async () => measurePeak(await app.processSilence(2)) > 0);

  expect(findOnsetFrames(await app.processSilence(2), 0.2)).toEqual([22050]);
});

test('off screen, the microphone stays open until a stopped take reaches its bar line', async () => {
  const app = await launchUnlockedLooper();
  await app.recordPass(0, createImpulses(1.5, [0.5]));
  await app.phone.setForeground(false);
  await app.processInput(createImpulses(1, [0.25]));
  await app.waitForStorage();
  await waitUntil(() => !selectHasInput(app.getState()));

  expect(findOnsetFrames(app.readLane(0))).toEqual(
    convertToFrames([0.5, 1.75]),
  );
  expect(selectBackgroundMode(app.getState())).toBe('playback');
});

describe('recording is refused with a reason', () => {
  const expectRefusal = async (app, reason) => {
    await app.dispatch(advanceLane(0));
    expect(app.getLaneStates()[0]).toBe('empty');
    expect(app.getLastMessage()).toMatch(reason);
  };

  test('while the looper is locked', async () => {
    await expectRefusal(await launchLooper(), 'The looper is locked');
  });

  test('without the microphone permission', async () => {
    const app = await launchUnlockedLooper({
      permissionStatuses: {microphone: 'blocked'},
    });
    await expectRefusal(app, 'Allow the microphone');
  });

  test('with under 200 MB free', async () => {
    const app = await launchUnlockedLooper();
    app.phone.hardware.setFreeBytes(199e6);
    await expectRefusal(app, 'Storage is low');
  });
});

test('a press that meets a closing stream is refused with its cause', async () => {
  const {phone, dispatch, getLastMessage} = await launchUnlockedLooper();
  await phone.shell.stop();

  await dispatch(advanceLane(0));

  expect(getLastMessage()).toContain('The audio device is not available');
});
