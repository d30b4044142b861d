import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {ALL_PRODUCT_IDS, PRODUCT_IDS} from '../../src/domain/products';
import {createTestPhone} from '../support/createTestPhone';
import {convertDbToGain} from '../support/measurements';
import {pumpAudio} from '../support/pumpAudio';
import {createSilence, createSine} from '../support/signals';
import {pressControl, renderApp, submitName} from './support/renderApp';

const openRecorder = async phoneOptions => {
  const phone = await renderApp(createTestPhone(phoneOptions));
  await pressControl('Recorder', 'tab');
  return phone;
};

const recordTake = async ({services: {audio}, soundCard: {process}}) => {
  const pumpInput = input => act(() => pumpAudio({audio, process}, input));
  await pressControl('Record');
  await waitFor(() =>
    expect(screen.queryByText('Tap Record and sing')).toBeNull(),
  );
  await pumpInput(createSine({amplitude: convertDbToGain(-12), seconds: 3}));
  await pressControl('Stop recording');
  await pumpInput(createSilence());
  await screen.findByRole('button', {name: 'Undo take'});
};

const countLanes = () => screen.getAllByRole('switch', {name: /^Arm /}).length;

const findStore = () => screen.findByRole('heading', {name: 'Store'});

test('acceptance 4: the free tier has one lane, and add track opens the Store', async () => {
  await openRecorder();
  expect(countLanes()).toBe(1);

  await pressControl('Add track');

  expect(await findStore()).toBeOnTheScreen();
});

test('the Recorder unlock gives eight lanes and no more', async () => {
  await openRecorder({ownedProductIds: [PRODUCT_IDS.recorder]});

  for (let laneCount = 1; laneCount < 8; laneCount++) {
    await pressControl('Add track');
  }

  expect(
    await screen.findByRole('button', {name: 'All 8 tracks used'}),
  ).toBeDisabled();
  expect(countLanes()).toBe(8);
});

test('during a take, Live says that the track’s effects are heard', async () => {
  await openRecorder();
  await pressControl('Record');

  await pressControl('Live', 'tab');

  expect(
    await screen.findByText(/monitor plays your track’s own effects/),
  ).toBeOnTheScreen();
});

test('the Studio Editor needs its own unlock', async () => {
  await openRecorder({ownedProductIds: [PRODUCT_IDS.recorder]});

  await pressControl('Edit Track 1, locked');

  expect(await findStore()).toBeOnTheScreen();
});

test('a refund locks an open Studio Editor', async () => {
  const phone = await openRecorder({ownedProductIds: ALL_PRODUCT_IDS});
  await pressControl('Edit Track 1');

  await act(async () => phone.storeControls.refundEverything());

  expect(
    await screen.findByText('Recorder + Studio Editor is locked'),
  ).toBeOnTheScreen();
});

test('acceptance 12: the record button is disabled without the microphone', async () => {
  await openRecorder({permissionStatuses: {microphone: 'blocked'}});

  expect(screen.getByRole('button', {name: 'Record'})).toBeDisabled();
});

test('acceptance 7: the peak reads -0.1 dBFS after normalize', async () => {
  await recordTake(await openRecorder({ownedProductIds: ALL_PRODUCT_IDS}));
  await pressControl('Edit Track 1');
  await pressControl('Select all');
  await screen.findByText('Peak −12 dBFS');

  await pressControl('Normalize');

  expect(await screen.findByText('Peak −0.1 dBFS')).toBeOnTheScreen();
});

test('a screen reader sets the playhead and a marker without a drag', async () => {
  const performAction = (element, actionName) =>
    fireEventAsync(element, 'accessibilityAction', {nativeEvent: {actionName}});
  await openRecorder();
  await pressControl('Punch', 'switch');

  await performAction(screen.getByLabelText('Playhead'), 'increment');
  await performAction(
    screen.getByLabelText('Punch 0:00.0 to 0:04.0'),
    'activate',
  );
  await pressControl('In at playhead');
  await pressControl('Out later');

  expect(
    screen.getByText('Punch 0:01.0 to 0:04.1', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test('playback is stopped from another tab with the mini transport', async () => {
  await recordTake(await openRecorder());
  await pressControl('Play');
  await pressControl('Live', 'tab');

  await pressControl('Stop playback');

  await pressControl('Recorder', 'tab');
  expect(await screen.findByRole('button', {name: 'Play'})).toBeEnabled();
});

test('only files are offered when the music library is denied', async () => {
  await openRecorder({permissionStatuses: {musicLibrary: 'denied'}});
  await pressControl('Import a song');

  await pressControl(/^Music library/);

  await screen.findByText(/only files can be imported/);
  expect(screen.queryByRole('button', {name: /^Music library/})).toBeNull();
  expect(screen.getByRole('button', {name: /^Files/})).toBeEnabled();
});

test('a mono song from the library imports, and voice cancel says why it is off', async () => {
  await openRecorder();
  await pressControl('Import a song');
  await pressControl(/^Music library/);

  await pressControl(/^Kitchen Demo/);

  expect(await screen.findByText(/needs a stereo track/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', {name: 'Voice cancel'})).toBeDisabled();
});

test('deleting the open project opens another', async () => {
  await openRecorder();
  await pressControl('Projects');
  await pressControl('New project');
  await submitName('Demo');
  await pressControl('Projects');

  await pressControl('More for Demo');
  await pressControl('Delete project');
  await pressControl('Delete');

  await waitFor(() => expect(screen.queryByText('Demo')).toBeNull());
  await pressControl('Back');
  expect(await screen.findByText('Song 1')).toBeOnTheScreen();
});
