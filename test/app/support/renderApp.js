import {
  fireEventAsync,
  renderAsync,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import App from '../../../src/App';
import {createTestPhone} from '../../support/createTestPhone';

const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, left: 0, right: 0, bottom: 34},
};

/** Renders the whole app on `phone`, or restarts it if `phone` is already running it. */
export const renderApp = async (phone = createTestPhone()) => {
  await phone.startProcess();
  const {unmountAsync} = await renderAsync(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App services={phone.services} />
    </SafeAreaProvider>,
  );
  phone.addExitHandler(unmountAsync);
  await screen.findByRole('tab', {name: 'Live'});
  await waitFor(async () =>
    expect(await phone.shell.getRoute()).not.toBeNull(),
  );
  return phone;
};

/** Presses the control whose spoken name is `name`, once it is on screen. */
export const pressControl = async (name, role = 'button') => {
  const control = await screen.findByRole(role, {name});
  await userEvent.press(control);
};

/** Types `name` into the open name dialog and submits it. */
export const submitName = async name => {
  const field = await screen.findByLabelText('Name');
  await fireEventAsync.changeText(field, name);
  await fireEventAsync(field, 'submitEditing');
};
