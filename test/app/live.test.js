import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {ALL_PRODUCT_IDS} from '../../src/domain/products';
import {createTestPhone} from '../support/createTestPhone';
import {createSine} from '../support/signals';
import {buildChain, pickEffect, readSlotLabels} from './support/chain';
import {pressControl, renderApp} from './support/renderApp';

const singNote = (phone, options) =>
  act(async () => {
    phone.soundCard.process([createSine({seconds: 0.3, ...options})]);
    phone.hardware.pollEvents();
  });

test('acceptance 2: a chain holds four effects, each at most once', async () => {
  await renderApp();
  await buildChain(['Reverb', 'Delay', 'Chorus', 'Compressor']);

  expect(readSlotLabels()).toEqual([
    'Slot 1: Reverb',
    'Slot 2: Delay',
    'Slot 3: Chorus',
    'Slot 4: Compressor',
  ]);
  expect(screen.queryByText('Add an effect')).toBeNull();
  await pressControl('Slot 2: Delay');
  expect(
    await screen.findByRole('button', {name: 'Reverb, In slot 1'}),
  ).toBeDisabled();
});

test('picking a locked effect opens the Store', async () => {
  await renderApp();
  await pickEffect(1, 'Choir, locked');

  expect(await screen.findByRole('heading', {name: 'Store'})).toBeOnTheScreen();
});

test('a long press on a slot opens its editor', async () => {
  await renderApp();
  await fireEventAsync(
    screen.getByRole('button', {name: /^Slot \d: Reverb/}),
    'longPress',
  );

  expect(
    await screen.findByRole('adjustable', {name: 'Decay'}),
  ).toBeOnTheScreen();
});

test('a screen reader can turn a knob', async () => {
  await renderApp(createTestPhone({ownedProductIds: ALL_PRODUCT_IDS}));
  await pickEffect(1, 'Morph');
  await pressControl('Edit Morph');
  const knob = await screen.findByRole('adjustable', {name: 'Pitch'});
  await fireEventAsync(knob, 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });

  expect(knob).toHaveAccessibilityValue({text: '+1 st'});
});

test('the editor moves its effect to another slot', async () => {
  await renderApp();
  await pressControl('Edit Reverb');
  await pressControl('Move to slot 1', 'radio');
  await pressControl('Back');

  expect(readSlotLabels()[0]).toBe('Slot 1: Reverb');
});

test('the input meter exposes the level in dB', async () => {
  await singNote(await renderApp(), {amplitude: 0.25});

  expect(screen.getByLabelText('Input level')).toHaveAccessibilityValue({
    now: -12,
  });
});

test('the tuner shows the sung note and its cents', async () => {
  await singNote(await renderApp(), {frequencyHz: 220 * 2 ** (-20 / 1200)});

  expect(screen.getByLabelText('Sung note: A3, −20 cents')).toBeOnTheScreen();
});

test('a phone call clears the tuner', async () => {
  const phone = await renderApp();
  await singNote(phone);

  await act(() => phone.hardware.setCallActive(true));

  expect(await screen.findByLabelText('Sung note: none')).toBeOnTheScreen();
});

test('the tuner ignores faint hum', async () => {
  await singNote(await renderApp(), {frequencyHz: 120, amplitude: 0.002});

  expect(screen.getByLabelText('Sung note: none')).toBeOnTheScreen();
});

test('level events do not re-render the screen', async () => {
  const phone = await renderApp();
  await screen.findByLabelText(/^Round-trip delay/);
  const readHeadingProps = () =>
    screen.getByRole('heading', {name: 'Emberlark'}).props;
  const propsBefore = readHeadingProps();
  await singNote(phone);

  expect(readHeadingProps()).toBe(propsBefore);
});

test('monitoring through the speaker needs a confirmation', async () => {
  await renderApp(createTestPhone({accessoryIds: []}));
  expect(await screen.findByText(/speaker can feed back/)).toBeOnTheScreen();

  await pressControl('Monitor', 'switch');
  await pressControl('Cancel');
  expect(screen.getByRole('switch', {name: 'Monitor'})).not.toBeChecked();

  await pressControl('Monitor', 'switch');
  await pressControl('Turn on');
  await waitFor(() =>
    expect(screen.getByRole('switch', {name: 'Monitor'})).toBeChecked(),
  );
});

test('a Bluetooth output shows a delay warning', async () => {
  await renderApp(createTestPhone({accessoryIds: ['bluetoothHeadset']}));

  expect(
    await screen.findByText(/Bluetooth delays your voice/),
  ).toBeOnTheScreen();
});
