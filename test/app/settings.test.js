import {act, screen, waitFor} from '@testing-library/react-native';
import {createTestPhone} from '../support/createTestPhone';
import {pressControl, renderApp} from './support/renderApp';

const pressPedal = phone =>
  act(async () => phone.hardware.sendMidi('pedal', [0xb0, 20, 127, 20, 0]));

const openSettings = async phone => {
  const runningPhone = await renderApp(phone);
  await pressControl('Settings', 'tab');
  return runningPhone;
};

const learnFirstSlotBypass = async phone => {
  await pressControl(/^MIDI mappings/);
  await pressControl('Chain', 'radio');
  await pressControl('Learn Slot 1 bypass');
  await pressPedal(phone);
  await screen.findByText('CC 20 · channel 1 · Momentary');
};

const expectRoute = (phone, expectedRoute) =>
  waitFor(async () =>
    expect(await phone.shell.getRoute()).toMatchObject(expectedRoute),
  );

test('acceptance 10: a learned CC 20 toggles slot 1', async () => {
  const phone = await openSettings();
  await learnFirstSlotBypass(phone);
  await pressControl('Back');
  await pressControl('Live', 'tab');
  expect(screen.getByRole('switch', {name: 'Compressor'})).toBeChecked();
  await pressPedal(phone);

  expect(screen.getByRole('switch', {name: 'Compressor'})).not.toBeChecked();
});

test('learning a control that is in use asks before replacing it', async () => {
  const phone = await openSettings();
  await learnFirstSlotBypass(phone);
  await pressControl('Learn Monitor');
  await pressPedal(phone);
  await pressControl('Replace');

  expect(
    await screen.findByLabelText('Remove Monitor mapping'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Remove Slot 1 bypass mapping')).toBeNull();
});

test('the buffer size takes effect at once and survives a restart', async () => {
  const phone = await openSettings();
  await pressControl('512 frames', 'radio');
  await expectRoute(phone, {bufferFrames: 512});

  await expectRoute(await renderApp(phone), {bufferFrames: 512});
});

test('a saved input that is gone falls back to the built-in one, with the monitor off', async () => {
  const phone = await renderApp(
    createTestPhone({accessoryIds: ['usbInterface', 'headphones']}),
  );
  await pressControl('Monitor', 'switch');
  await pressControl('Settings', 'tab');
  await pressControl(/^Input device/);
  await pressControl(/USB/, 'radio');
  phone.accessoryIds = ['headphones'];
  await renderApp(phone);

  await expectRoute(phone, {input: {kind: 'builtIn'}});
  expect(screen.getByRole('switch', {name: 'Monitor'})).not.toBeChecked();
});

test('the recording offset adds to the delay of the route', async () => {
  const phone = await openSettings(
    createTestPhone({
      soundCardOptions: {inputLatencyMs: 4, outputLatencyMs: 6},
    }),
  );
  const setRecordingOffset = jest.spyOn(
    phone.services.audio,
    'setRecordingOffset',
  );
  await pressControl('Increase the offset by 1 ms');

  expect(setRecordingOffset).toHaveBeenLastCalledWith({offsetMs: 11});
});

test('a routing toggle reaches the shell', async () => {
  const phone = await openSettings();
  const setRouting = jest.spyOn(phone.shell, 'setRouting');
  await pressControl('Mix with other apps', 'switch');

  expect(setRouting).toHaveBeenLastCalledWith(['mixWithOthers']);
});
