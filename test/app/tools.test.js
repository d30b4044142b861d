import {fireEventAsync, screen} from '@testing-library/react-native';
import {createSilence, createSine} from '../support/signals';
import {processInput} from './support/processInput';
import {pressControl, renderApp} from './support/renderApp';

const openTools = async () => {
  const phone = await renderApp();
  await pressControl('Tools', 'tab');
  return phone;
};

test('the lit beat follows the click', async () => {
  const phone = await openTools();
  await pressControl('3 beats', 'radio');
  await pressControl('Start metronome');

  await processInput(phone, createSilence({seconds: 2.1}));

  expect(await screen.findByLabelText('Beat 2 of 3')).toBeOnTheScreen();
});

test('taps set the tempo', async () => {
  await openTools();

  for (const timestamp of [1000, 1750, 2500]) {
    await fireEventAsync.press(
      screen.getByRole('button', {name: 'Tap tempo'}),
      {
        nativeEvent: {timestamp},
      },
    );
  }

  expect(screen.getByText('80 BPM')).toBeOnTheScreen();
});

test.each([
  [164.8, 'You: E3, In tune'],
  [155.6, 'You: E♭3, Go higher'],
])(
  'a warm-up shows its target beside a note sung at %f Hz',
  async (frequencyHz, expectedLabel) => {
    const phone = await openTools();
    await pressControl('Warm-ups', 'radio');
    await pressControl('Start warm-up');

    await processInput(phone, createSilence({seconds: 2}));
    await processInput(phone, createSine({frequencyHz, seconds: 0.3}));

    expect(await screen.findByLabelText('Target: E3, Sing')).toBeOnTheScreen();
    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

test('the pattern, voice and key set the first note', async () => {
  await openTools();
  await pressControl('Warm-ups', 'radio');
  await pressControl(/^Pattern:/);
  await pressControl(/^Falling five/, 'radio');
  await pressControl(/^Tenor, starting in C/);
  await pressControl('Bass', 'radio');
  await pressControl('G', 'radio');
  await pressControl('Close');

  expect(screen.getByLabelText('Target: D3, First note')).toBeOnTheScreen();
});
