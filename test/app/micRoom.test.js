import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {DEFAULT_MIC_SETTINGS, resolveEngineMic} from '../../src/domain/mics';
import {PRODUCT_IDS} from '../../src/domain/products';
import {createTestPhone} from '../support/createTestPhone';
import {pressControl, renderApp} from './support/renderApp';
import {openMicRoom, visitMicApp} from './support/unlocks';

const createMic = changes =>
  resolveEngineMic({
    micModelId: 'amberTube',
    sourceMicId: 'builtIn',
    ...changes,
  });

/** Opens the unlocked Mic Room on Amber Tube. `getCoreMic` returns the last mic sent to the core. */
const chooseAmberTube = async () => {
  const phone = await renderApp(
    createTestPhone({ownedProductIds: [PRODUCT_IDS.micModeling]}),
  );
  const setMicModel = jest.spyOn(phone.services.audio, 'setMicModel');
  await openMicRoom();
  await pressControl(/^Amber Tube/, 'radio');
  return {phone, getCoreMic: () => setMicModel.mock.lastCall[0].mic};
};

test('a mic chosen while locked opens the Store, and applies once it is bought', async () => {
  await renderApp();
  await openMicRoom();
  await pressControl(/^Satin Ribbon/, 'radio');
  await pressControl('Buy Mic modeling for $9.99');

  expect(
    await screen.findByRole('heading', {name: 'Satin Ribbon'}),
  ).toBeOnTheScreen();
});

test('the locked list has 20 models and filters by family', async () => {
  const countModels = () => screen.getAllByLabelText(/ · .+\s/).length;
  await renderApp();
  await openMicRoom();
  expect(countModels()).toBe(20);

  await pressControl('Ribbon', 'radio');
  expect(countModels()).toBe(2);
});

test('a knob changes the mic in the core', async () => {
  const {getCoreMic} = await chooseAmberTube();
  await fireEventAsync(screen.getByLabelText('Drive'), 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });

  expect(getCoreMic()).toEqual(
    createMic({micSettings: {...DEFAULT_MIC_SETTINGS, drive: 30}}),
  );
});

test('the model is out of the signal only while Hold to compare is held', async () => {
  const {getCoreMic} = await chooseAmberTube();

  await fireEventAsync(screen.getByLabelText('Hold to compare'), 'pressIn');
  expect(getCoreMic()).toBeNull();
  await fireEventAsync(screen.getByLabelText('Hold to compare'), 'pressOut');
  expect(getCoreMic()).toEqual(createMic());
});

test('leaving the screen ends a comparison', async () => {
  const {getCoreMic} = await chooseAmberTube();
  await fireEventAsync(screen.getByLabelText('Hold to compare'), 'pressIn');
  await pressControl('Back');

  expect(getCoreMic()).toEqual(createMic());
});

test('the source mic is remembered for each input device', async () => {
  const {phone, getCoreMic} = await chooseAmberTube();
  await pressControl('I am singing into: Built-in mic');
  await pressControl(/^Headset mic/, 'radio');
  expect(getCoreMic()).toEqual(createMic({sourceMicId: 'headset'}));

  await act(() => phone.hardware.setAccessoryPlugged('usbInterface', true));
  await screen.findByLabelText('I am singing into: Neutral mic');
  await act(() => phone.hardware.setAccessoryPlugged('usbInterface', false));
  expect(
    await screen.findByLabelText('I am singing into: Headset mic'),
  ).toBeOnTheScreen();
});

test('after a refund the chosen mic shows as bypassed', async () => {
  const phone = await renderApp();
  await visitMicApp(phone, micApp => micApp.buy());
  await openMicRoom();
  await pressControl(/^Anchor/, 'radio');
  await visitMicApp(phone, micApp => micApp.refund());

  expect(await screen.findByText(/^Anchor is bypassed/)).toBeOnTheScreen();
});

test('a track’s Mic Room changes that track and not the live chain', async () => {
  await renderApp(
    createTestPhone({ownedProductIds: [PRODUCT_IDS.micModeling]}),
  );
  await pressControl('Recorder', 'tab');
  await pressControl(/^Effects of/);
  await openMicRoom();
  await pressControl(/^Gold Prism/, 'radio');
  expect(screen.queryByLabelText('Hold to compare')).toBeNull();

  await pressControl('Back');
  expect(
    await screen.findByLabelText(/^Gold Prism, Mic model/),
  ).toBeOnTheScreen();
  await pressControl('Back');
  await pressControl('Live', 'tab');
  expect(await screen.findByLabelText(/^No mic model/)).toBeOnTheScreen();
});
