import {createDesktopShell} from '../../dev/shell';
import {createManualSoundCard} from '../../dev/shell/manualSoundCard';
import {createAudioService} from '../../src/services/audio';
import {measurePeak} from '../support/measurements';
import {createSilence, createSine} from '../support/signals';
import {createSuiteDirectory} from '../support/temporaryDirectories';

const STREAM_OPTIONS = {
  inputDeviceId: null,
  outputDeviceId: null,
  bufferFrames: 128,
  isInputEnabled: true,
};

const directory = createSuiteDirectory();
const soundCard = createManualSoundCard();
let desktop;
let audio;

beforeEach(async () => {
  desktop = createDesktopShell({directory, soundCard});
  audio = createAudioService(desktop.shell);
  await audio.start(STREAM_OPTIONS);
  await audio.setMonitor({isEnabled: true});
});

afterEach(() => desktop.close());

const recordEvents = name => {
  const events = [];
  audio.on(name, event => events.push(event));
  return events;
};

test('plugging in the interface routes its second channel to the core', async () => {
  await desktop.controls.setAccessoryPlugged('usbInterface', true);
  await audio.setInput({channelIndex: 1, gainDb: 0});
  expect(
    measurePeak(soundCard.process([createSilence(), createSine()]).left),
  ).toBeCloseTo(0.25);
});

test('unplugging the output in use mutes the monitor and falls back to the speaker', async () => {
  await desktop.controls.setAccessoryPlugged('headphones', true);
  const events = recordEvents('deviceChanged');

  await desktop.controls.setAccessoryPlugged('headphones', false);

  expect(events).toMatchObject([
    {reason: 'routeLost', route: {output: {kind: 'builtIn'}}},
  ]);
  expect(measurePeak(soundCard.process([createSine()]).left)).toBe(0);
});

test('unplugging an unused device keeps the route', async () => {
  await desktop.controls.setAccessoryPlugged('bluetoothHeadset', true);
  await desktop.controls.setAccessoryPlugged('headphones', true);
  const events = recordEvents('deviceChanged');

  await desktop.controls.setAccessoryPlugged('bluetoothHeadset', false);

  expect(events).toMatchObject([
    {reason: 'removed', route: {output: {kind: 'wired'}}},
  ]);
});

test('a call stops the stream and keeps it from starting', async () => {
  await desktop.controls.setCallActive(true);
  expect(await audio.getRoute()).toBeNull();
  await expect(audio.start(STREAM_OPTIONS)).rejects.toMatchObject({
    code: 'streamUnavailable',
  });
});

test("mixWithOthers ends the interruption by another app's music", async () => {
  const events = recordEvents('interruption');
  await desktop.controls.setOtherAppPlaying(true);
  await audio.setRouting(['mixWithOthers']);
  expect(events).toEqual([{isInterrupted: true}, {isInterrupted: false}]);
});
