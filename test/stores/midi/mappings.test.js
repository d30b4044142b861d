import {MIDI_TARGET_GROUPS} from '../../../src/domain/midi/targets';
import {selectIsMonitoring} from '../../../src/stores/slices/audio/selectors';
import {selectLiveChain} from '../../../src/stores/slices/live/selectors';
import {learnStarted} from '../../../src/stores/slices/midi';
import {SWITCH_ACTIONS} from '../../../src/stores/slices/midi/targetThunks';
import {selectCurrentPreset} from '../../../src/stores/slices/presets/selectors';
import {createTestPhone} from '../../support/createTestPhone';
import {launchStore} from '../../support/launchStore';
import {waitUntil} from '../../support/waitUntil';

const encodeCc = values => [0xb0, ...values.flatMap(value => [20, value])];

const sendBytes = ({phone}, bytes) => phone.hardware.sendMidi('pedal', bytes);

const launchWithMapping = async (targetId, bytes, phone) => {
  const app = await launchStore(phone);
  app.dispatch(learnStarted(targetId));
  sendBytes(app, bytes);
  await waitUntil(() => !app.getState().midi.learnTargetId);
  return app;
};

const isFirstSlotBypassed = ({getState}) =>
  selectLiveChain(getState()).slots[0].bypass;

const getReverbMix = ({getState}) =>
  selectLiveChain(getState()).slots.find(slot => slot.effectType === 'reverb')
    .params.mix;

// prettier-ignore
test.each([
  ['momentary', [[127, 0], [127, 0], [127, 0], [127, 0]]],
  ['momentary', [[20, 90, 127, 30, 0], [70, 127, 0], [20, 90, 127, 30, 0], [127, 0]]],
  ['latching', [[127], [0], [127], [0]]],
  ['latching', [[0], [127], [0], [127]]],
  ['trigger', [[127], [127], [127], [127]]],
])('one press is one toggle on a %s pedal that sends %j', async (expectedKind, [learnPress, ...presses]) => {
  const app = await launchWithMapping('slot:1:bypass', encodeCc(learnPress));
  const bypassStates = presses.map(values => {
    sendBytes(app, encodeCc(values));
    return isFirstSlotBypassed(app);
  });
  await waitUntil(() => app.getState().midi.mappings[0].pedalKind);

  expect(bypassStates).toEqual([true, false, true]);
  expect(app.getState().midi.mappings[0].pedalKind).toBe(expectedKind);
});

test('a program change is learned in preference to its bank select', async () => {
  const bytes = [0xb0, 0, 0, 32, 0, 0xc0, 5];
  const app = await launchWithMapping('favorite:2', bytes);

  expect(app.getState().midi.mappings).toMatchObject([
    {message: 'program', number: 5},
  ]);
});

test('a mapping works after a restart, with a haptic', async () => {
  const noteBytes = [0x90, 60, 100, 0x80, 60, 0];
  const {phone} = await launchWithMapping('favorite:2', noteBytes);
  const app = await launchStore(phone);
  sendBytes(app, noteBytes);

  expect(selectCurrentPreset(app.getState()).name).toBe('Hard Tune');
  expect(phone.services.haptics.triggerImpact).toHaveBeenCalledTimes(1);
});

test('a pedal that was unplugged while held works after replugging', async () => {
  const app = await launchWithMapping('slot:1:bypass', encodeCc([127, 0]));
  sendBytes(app, encodeCc([127]));
  app.phone.hardware.setMidiDevices([]);
  sendBytes(app, encodeCc([127]));

  expect(isFirstSlotBypassed(app)).toBe(false);
});

test('a flood of knob values ends on the last one, in a few commands', async () => {
  const app = await launchWithMapping('knob:reverb:mix', encodeCc([3]));
  const setChain = jest.spyOn(app.phone.services.audio, 'setChain');
  sendBytes(
    app,
    encodeCc(Array.from({length: 128 * 40}, (_, index) => index % 128)),
  );
  await waitUntil(() => getReverbMix(app) === 100);

  expect(setChain.mock.calls.length).toBeLessThan(100);
});

test('a flood of presses is dropped after a burst', async () => {
  const app = await launchWithMapping('preset:next', [0xc0, 1]);
  sendBytes(app, [0xc0, ...Array(5000).fill(1)]);

  expect(app.getState().live.loadCount).toBeLessThan(100);
});

test('a flood from a pedal of unknown kind writes its mapping once', async () => {
  const app = await launchWithMapping('slot:1:bypass', encodeCc([127]));
  const run = jest.spyOn(app.phone.services.database, 'run');
  sendBytes(app, encodeCc(Array(500).fill(127)));

  expect(run).toHaveBeenCalledTimes(1);
});

test('a record pedal does not open a closed microphone from the background', async () => {
  const app = await launchWithMapping('transport:record', [0xc0, 1]);
  await app.phone.setForeground(false);
  await waitUntil(() => !app.getState().audio.route);
  const setBackgroundMode = jest.spyOn(app.phone.shell, 'setBackgroundMode');
  sendBytes(app, [0xc0, 1]);
  await waitUntil(() => app.notices.at(-1).kind === 'error');

  expect(setBackgroundMode).not.toHaveBeenCalled();
});

test('a pedal does not turn the monitor on through the speaker', async () => {
  const app = await launchWithMapping(
    'monitor',
    [0xc0, 1],
    createTestPhone({accessoryIds: []}),
  );
  sendBytes(app, [0xc0, 1]);

  expect(selectIsMonitoring(app.getState())).toBe(false);
  expect(app.notices.at(-1).message).toContain('speaker');
});

test('every switch target has an action', () => {
  const switchTargets = MIDI_TARGET_GROUPS.flatMap(
    group => group.targets,
  ).filter(target => !target.knob);
  expect(new Set(switchTargets.map(target => target.action))).toEqual(
    new Set(Object.keys(SWITCH_ACTIONS)),
  );
});
