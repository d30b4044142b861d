import {fireEventAsync, screen} from '@testing-library/react-native';
import {buildChain, pickEffect, readSlotLabels} from './support/chain';
import {pressControl, renderApp, submitName} from './support/renderApp';

const openPresets = () => pressControl(/^Presets:/);

const saveAs = async name => {
  await pressControl('Save as');
  await submitName(name);
};

const typeQuery = query =>
  fireEventAsync.changeText(screen.getByLabelText('Search presets'), query);

test('acceptance 1: a fresh install lists 55 factory presets and no user presets', async () => {
  await renderApp();
  await openPresets();

  expect(
    await screen.findByText('55 factory · 0 of your own'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: /^Load Velvet Ballad/}),
  ).toBeOnTheScreen();
});

test('acceptance 3: a favorite restores a saved preset exactly', async () => {
  const phone = await renderApp();
  const setChain = jest.spyOn(phone.services.audio, 'setChain');
  await buildChain(['Chorus', 'Delay']);
  await pressControl('Delay', 'switch');
  await pressControl('Edit Chorus');
  await fireEventAsync(
    await screen.findByLabelText('Depth'),
    'accessibilityAction',
    {nativeEvent: {actionName: 'increment'}},
  );
  await pressControl('Back');
  const [{slots: expectedSlots}] = setChain.mock.lastCall;

  await openPresets();
  await saveAs('Warm');
  await pressControl('Actions for Warm');
  await pressControl(/^Assign to favorite 2/);
  await pressControl('Close');
  await pressControl('Back');
  await pressControl('Favorite 3: Slapback');
  expect(setChain.mock.lastCall[0].slots).not.toEqual(expectedSlots);
  await pressControl('Favorite 2: Warm');

  expect(screen.getByRole('button', {name: 'Presets: Warm'})).toBeOnTheScreen();
  expect(readSlotLabels()).toEqual([
    'Slot 1: Chorus',
    'Slot 2: Delay',
    'Slot 3: Empty',
    'Slot 4: Empty',
  ]);
  expect(setChain.mock.lastCall[0].slots).toEqual(expectedSlots);
});

test('an edited preset is marked', async () => {
  await renderApp();
  await pickEffect(1, 'None');

  expect(
    screen.getByRole('button', {name: 'Presets: Velvet Ballad, edited'}),
  ).toBeOnTheScreen();
});

test('Save on a factory preset asks for a new name', async () => {
  await renderApp();
  await openPresets();
  await pressControl('Save');

  expect(await screen.findByText('Save as a new preset')).toBeOnTheScreen();
});

test.each([
  ['   ', 'Enter a name.'],
  ['x'.repeat(41), 'Use 40 characters or fewer.'],
  ['hard tune', 'A factory preset has this name. Choose another.'],
])('the name %j is refused beside its field', async (name, expectedMessage) => {
  await renderApp();
  await openPresets();
  await saveAs(name);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a duplicate name asks before replacing, and keeps the typed name if declined', async () => {
  await renderApp();
  await openPresets();
  await saveAs('Encore');
  await saveAs('encore');
  expect(await screen.findByText('Replace “Encore”?')).toBeOnTheScreen();
  await pressControl('Cancel');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('encore');
});

test('a factory preset offers neither rename nor delete', async () => {
  await renderApp();
  await openPresets();
  await pressControl('Actions for Velvet Ballad');

  expect(await screen.findByText(/read-only/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Rename|Delete/})).toBeNull();
});

test('a preset with a locked effect loads with a lock on that slot', async () => {
  await renderApp();
  await openPresets();
  await typeQuery('choir');
  await fireEventAsync.press(
    (await screen.findAllByLabelText(/partly locked/))[0],
  );
  await pressControl('Back');

  expect(screen.getByRole('button', {name: 'Unlock Choir'})).toBeOnTheScreen();
});
