import {screen} from '@testing-library/react-native';
import {PRODUCT_IDS} from '../../src/domain/products';
import {createTestPhone} from '../support/createTestPhone';
import {measurePeak} from '../support/measurements';
import {createSilence, createSine, sliceSeconds} from '../support/signals';
import {processInput} from './support/processInput';
import {pressControl, renderApp} from './support/renderApp';

const openLooper = async (ownedProductIds = [PRODUCT_IDS.looper]) => {
  const phone = await renderApp(createTestPhone({ownedProductIds}));
  await pressControl('Looper', 'tab');
  return phone;
};

const recordLoop = async () => {
  const phone = await openLooper();
  await pressControl('Record Lane 1');
  await screen.findByRole('button', {name: 'Finish recording Lane 1'});
  await processInput(phone, createSine({seconds: 4}));
  await pressControl('Finish recording Lane 1');
  await screen.findByText('Finishing the bar');
  await processInput(phone, createSilence());
  await screen.findByText('2 bars · 120 BPM');
  return phone;
};

test('a locked looper says what it is, and opens the Store', async () => {
  await openLooper([]);
  expect(screen.getByText(/^Four loop lanes/)).toBeOnTheScreen();

  await pressControl('Unlock the looper');

  expect(await screen.findByRole('heading', {name: 'Store'})).toBeOnTheScreen();
});

test('with the click on, a lane counts in and then counts its bars', async () => {
  const phone = await openLooper();
  await pressControl('Click', 'switch');
  await processInput(phone, createSilence({seconds: 0.5}));
  await pressControl('Record Lane 1');
  await screen.findByText('Recording');

  await processInput(phone, createSilence({seconds: 0.6}));
  expect(await screen.findByText('Starts in 2')).toBeOnTheScreen();

  await processInput(phone, createSilence({seconds: 3}));
  expect(await screen.findByText('Recording bar 2')).toBeOnTheScreen();
});

test('a cleared lane comes back with Undo', async () => {
  await recordLoop();
  await pressControl('Clear Lane 1');
  await screen.findByText('Record to begin');

  await pressControl('Undo');

  expect(await screen.findByText('Stopped')).toBeOnTheScreen();
});

test('a running loop holds the metronome, and Tools says why', async () => {
  await recordLoop();
  await pressControl('Tools', 'tab');

  expect(screen.getByText(/tempo is held to your loop/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Faster'})).toBeDisabled();
});

test('the mini transport stops the loop from another tab', async () => {
  const phone = await recordLoop();
  await pressControl('Live', 'tab');
  await pressControl('Stop the loop');

  const output = await processInput(phone, createSilence());
  expect(measurePeak(sliceSeconds(output, 0.01))).toBe(0);
});

test('the click’s mini transport shows on other tabs, but not on the Looper', async () => {
  await openLooper();

  await pressControl('Click', 'switch');
  expect(screen.queryByLabelText('Stop the click')).toBeNull();

  await pressControl('Live', 'tab');
  expect(await screen.findByLabelText('Stop the click')).toBeOnTheScreen();
});
