import {chainEdited} from '../../src/stores/actions';
import {
  selectHasInput,
  selectIsMonitoring,
  selectRoute,
} from '../../src/stores/slices/audio/selectors';
import {selectLiveEngineChain} from '../../src/stores/slices/live/selectors';
import {selectIsChainEdited} from '../../src/stores/slices/presets/selectors';
import {recallFavorite} from '../../src/stores/slices/presets/thunks';
import {settingsChanged, songKeyEdited} from '../../src/stores/slices/settings';
import {createTestPhone} from '../support/createTestPhone';
import {launchStore} from '../support/launchStore';
import {measurePeak} from '../support/measurements';
import {createSilence, createSine, sliceSeconds} from '../support/signals';
import {waitUntil} from '../support/waitUntil';

const launchMonitoring = async phone => {
  const app = await launchStore(phone);
  app.dispatch(settingsChanged({monitorOn: true}));
  return app;
};

const measureOutputPeak = phone =>
  measurePeak(
    sliceSeconds(
      phone.soundCard.process([createSine({seconds: 0.2})]).left,
      0.1,
    ),
  );

test('the monitor is silent on first run', async () => {
  expect(measureOutputPeak((await launchStore()).phone)).toBe(0);
});

test('the monitor passes the voice once it is on', async () => {
  expect(measureOutputPeak((await launchMonitoring()).phone)).toBeGreaterThan(
    0.05,
  );
});

test('the screen stays awake while monitoring', async () => {
  const {phone} = await launchMonitoring();
  expect(phone.services.keepAwake.setEnabled).toHaveBeenLastCalledWith(true);
});

test('unplugging headphones turns the monitor off and says why', async () => {
  const {phone, getState, notices} = await launchMonitoring();
  await phone.hardware.setAccessoryPlugged('headphones', false);

  expect(measureOutputPeak(phone)).toBe(0);
  expect(selectIsMonitoring(getState())).toBe(false);
  expect(notices.at(-1).message).toContain('the monitor is off');
});

test.each([
  [['headphones'], true],
  [[], false],
  [['bluetoothHeadset'], false],
])(
  'after a restart with %j the monitor is on: %s',
  async (accessoryIds, expectedIsMonitoring) => {
    const {phone} = await launchMonitoring();
    phone.accessoryIds = accessoryIds;

    expect(selectIsMonitoring((await launchStore(phone)).getState())).toBe(
      expectedIsMonitoring,
    );
  },
);

test('the microphone is released in the background while idle', async () => {
  const {phone, getState} = await launchStore();
  await phone.setForeground(false);
  await waitUntil(() => !selectRoute(getState()));

  expect(await phone.shell.getRoute()).toBeNull();
});

test('monitoring continues in the background', async () => {
  const {phone} = await launchMonitoring();
  await phone.setForeground(false);

  expect(measureOutputPeak(phone)).toBeGreaterThan(0.05);
});

test('audio resumes after a call with the monitor off', async () => {
  const {phone, getState} = await launchMonitoring();
  await phone.hardware.setCallActive(true);
  await waitUntil(() => !selectRoute(getState()));
  await phone.hardware.setCallActive(false);
  await waitUntil(() => selectHasInput(getState()));

  expect(measureOutputPeak(phone)).toBe(0);
});

test('audio resumes when a call ends while a refused start is still returning', async () => {
  const {phone, getState} = await launchStore();
  await phone.hardware.setCallActive(true);
  await waitUntil(() => !selectRoute(getState()));
  const {start} = phone.shell;
  jest
    .spyOn(phone.shell, 'start')
    .mockImplementationOnce(options =>
      start(options).finally(() => phone.hardware.setCallActive(false)),
    );

  await phone.setForeground(true);
  await waitUntil(
    () => getState().audio.streamFault || selectHasInput(getState()),
  );

  expect(selectHasInput(getState())).toBe(true);
});

test('a permission granted in system settings opens the microphone on return', async () => {
  const {phone, getState} = await launchStore(
    createTestPhone({permissionStatuses: {microphone: 'blocked'}}),
  );
  expect(selectHasInput(getState())).toBe(false);

  phone.permissionStatuses.microphone = 'granted';
  await phone.setForeground(true);
  await waitUntil(() => selectHasInput(getState()));
});

test('an input of exact zeros reopens with the fallback input', async () => {
  const {phone} = await launchStore();
  const start = jest.spyOn(phone.shell, 'start');
  phone.soundCard.process([createSilence({seconds: 4})]);
  await waitUntil(() => start.mock.lastCall);

  expect(start.mock.lastCall[0].isFallbackInput).toBe(true);
});

test('the song key overrides a preset without editing it', async () => {
  const {dispatch, getState} = await launchStore();
  dispatch(songKeyEdited({key: 0, scale: 1}));
  dispatch(recallFavorite(2));

  const pitchFix = selectLiveEngineChain(getState()).slots.find(
    slot => slot?.effectType === 'pitchFix',
  );
  expect(pitchFix.params.noteMask).toBe(0b101010110101);
  expect(selectIsChainEdited(getState())).toBe(false);
});

test('a knob drag is written once, after it rests', async () => {
  const {phone, dispatch} = await launchStore();
  const {setItem} = phone.services.settingsStorage;
  const countWrites = () =>
    setItem.mock.calls.filter(([key]) => key === 'persist:live').length;
  await waitUntil(countWrites);
  setItem.mockClear();

  jest.useFakeTimers();
  for (let value = 0; value <= 100; value++) {
    dispatch(
      chainEdited({edit: {type: 'setMicSetting', name: 'drive', value}}),
    );
    await jest.advanceTimersByTimeAsync(16);
  }
  const writeCountDuringDrag = countWrites();
  await jest.advanceTimersByTimeAsync(1000);
  jest.useRealTimers();

  expect(writeCountDuringDrag).toBe(0);
  expect(countWrites()).toBe(1);
});
