import {screen} from '@testing-library/react-native';
import {ALL_PRODUCT_IDS} from '../../src/domain/products';
import {createTestPhone} from '../support/createTestPhone';
import {pressControl, renderApp} from './support/renderApp';

const renderWithoutMicrophone = () =>
  renderApp(
    createTestPhone({
      ownedProductIds: ALL_PRODUCT_IDS,
      permissionStatuses: {microphone: 'blocked'},
    }),
  );

test('acceptance 12: with the microphone denied, Live shows a banner that opens system settings', async () => {
  const phone = await renderWithoutMicrophone();
  expect(screen.getByText(/^Microphone access is off/)).toBeOnTheScreen();

  await pressControl('Open settings');

  expect(phone.services.permissions.openSettings).toHaveBeenCalled();
});

test.each([
  ['Live', ['Sound check']],
  ['Recorder', ['Record']],
  ['Looper', [1, 2, 3, 4].map(number => `Record Lane ${number}`)],
])(
  'acceptance 12: with the microphone denied, the record buttons on %s are disabled',
  async (tabName, buttonNames) => {
    await renderWithoutMicrophone();
    await pressControl(tabName, 'tab');

    for (const name of buttonNames) {
      expect(await screen.findByRole('button', {name})).toBeDisabled();
    }
  },
);
