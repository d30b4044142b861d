import {PRODUCT_IDS} from '../../src/domain/products';
import {selectAccess} from '../../src/stores/slices/entitlements/selectors';
import {selectLane} from '../../src/stores/slices/looper/selectors';
import {advanceLane} from '../../src/stores/slices/looper/thunks';
import {settingsChanged} from '../../src/stores/slices/settings';
import {createTestPhone} from '../support/createTestPhone';
import {launchLooper, launchUnlockedLooper} from '../support/launchLooper';
import {launchStore} from '../support/launchStore';
import {measurePeak} from '../support/measurements';
import {createSilence, createSine} from '../support/signals';
import {waitUntil} from '../support/waitUntil';

const expectLiveToSound = ({phone, dispatch}) => {
  dispatch(settingsChanged({monitorOn: true}));
  expect(
    measurePeak(phone.soundCard.process([createSine()]).left),
  ).toBeGreaterThan(0.05);
};

/** Makes one service method reject in every later process of `phone`. */
const failMethod = (phone, serviceName, methodName) => {
  const {startProcess} = phone;
  phone.startProcess = async () => {
    await startProcess();
    jest
      .spyOn(phone.services[serviceName], methodName)
      .mockRejectedValue(new Error('System failure'));
  };
};

test.each([
  ['audio', 'listDevices'],
  ['audio', 'listMidiDevices'],
  ['audio', 'setBackgroundMode'],
  ['audio', 'setLoopLanes'],
  ['audio', 'setMetronome'],
  ['audio', 'setProject'],
  ['audio', 'setRouting'],
  ['files', 'createDirectory'],
  ['files', 'listFileNames'],
  ['keepAwake', 'setEnabled'],
  ['settingsStorage', 'getItem'],
])(
  'Live works, with a notice, when %s.%s fails at launch',
  async (serviceName, methodName) => {
    const phone = createTestPhone();
    failMethod(phone, serviceName, methodName);

    const app = await launchStore(phone);

    expect(app.notices[0].message).toContain('System failure');
    expectLiveToSound(app);
  },
);

test('the output opens when the permission request fails', async () => {
  const phone = createTestPhone({permissionStatuses: {microphone: 'denied'}});
  failMethod(phone, 'permissions', 'request');

  expect((await launchStore(phone)).getState().audio).toMatchObject({
    microphonePermission: 'denied',
    route: {input: null},
  });
});

test.each([
  'presets',
  'favorites',
  'entitlements',
  'clips',
  'backingTracks',
  'loopLanes',
  'midiMappings',
])(
  'Live works, with a notice, when the table %s cannot be read',
  async table => {
    const {phone} = await launchStore();
    await phone.services.database.run(`DROP TABLE ${table}`);

    const app = await launchStore(phone);

    expect(app.notices[0].message).toContain(table);
    expectLiveToSound(app);
  },
);

test('unlocks return from the store when their table cannot be read', async () => {
  const {phone} = await launchStore(
    createTestPhone({ownedProductIds: [PRODUCT_IDS.looper]}),
  );
  await phone.services.database.run('DROP TABLE entitlements');

  const {getState} = await launchStore(phone);

  await waitUntil(() => selectAccess(getState()).hasLooper);
});

test('a loop with damaged values opens at rest, with its audio', async () => {
  const {phone, savePass} = await launchUnlockedLooper();
  await savePass(0, createSine({seconds: 2}));
  await phone.services.database.run(
    "UPDATE loopLanes SET state = 'recording', volume = 99, bpm = NULL, lengthBars = 9999",
  );

  const app = await launchLooper(phone);
  await app.waitForStorage();

  expect(app.notices).toEqual([]);
  expect(app.getLaneStates()).toEqual(['stopped', 'empty', 'empty', 'empty']);
  expect(selectLane(app.getState(), 0).volume).toBe(1);
});

test('a pass that the core kept from a closed app does not enter a new loop', async () => {
  const {phone, dispatch, processInput, stop} = await launchUnlockedLooper();
  await dispatch(advanceLane(0));
  await processInput(createSine({seconds: 2}));
  // Android destroys the activity and interrupts the audio, but keeps the process.
  stop();
  await phone.hardware.setCallActive(true);
  await phone.hardware.setCallActive(false);
  phone.hardware.pollEvents();
  jest.spyOn(phone, 'startProcess').mockResolvedValue();

  const app = await launchLooper(phone);
  await app.processSilence(0.5);
  await app.savePass(0, createSilence({seconds: 2}));

  expect(measurePeak(app.readLane(0))).toBeLessThan(1e-4);
});
