import {measureRmsDb} from '../support/measurements';
import {waitUntil} from '../support/waitUntil';
import {openApp} from './support';

const AUDIBLE_RMS_DB = -45;
const LANE_SWITCHES = ['Momentary switch', 'Note switch'];
const PRESET_SWITCH = 'Program switch';

let app;

afterEach(() => app.close());

const learnSwitch = async (groupName, targetTitle, switchName) => {
  await app.getControl(groupName, 'radio').click();
  await app.getControl(`Learn ${targetTitle}`).click();
  await app.panel.pressButton(switchName);
  await app.getControl(`Remove ${targetTitle} mapping`).waitFor();
};

const measureOutputRmsDb = async () =>
  measureRmsDb((await app.captureOutput(2)).left);

const recordLaneByPedal = async index => {
  await app.panel.pressButton(LANE_SWITCHES[index]);
  await app.getControl(`Finish recording Lane ${index + 1}`).waitFor();
  await app.captureOutput(2);
  await app.panel.pressButton(LANE_SWITCHES[index]);
  await app
    .getControl(`Lane ${index + 1}`, 'group')
    .getByText('Playing')
    .waitFor();
};

test('a two-lane loop is built, with a preset change between its lanes, by pedal alone', async () => {
  app = await openApp({
    panelSettings: {accessoryIds: ['headphones'], isPedalPlugged: true},
  });
  await app.panel.pressButton('Unlock everything');
  await app.getControl('Settings', 'tab').click();
  await app.getControl(/^MIDI mappings/).click();
  await learnSwitch('Presets', 'Favorite 2', PRESET_SWITCH);
  for (const [index, switchName] of LANE_SWITCHES.entries()) {
    const targetTitle = `Lane ${index + 1} record, play, overdub`;
    await learnSwitch('Looper', targetTitle, switchName);
  }
  await app.getControl('Back').click();
  await app.getControl('Looper', 'tab').click();
  // The monitor is off, so whatever is heard from here on is the loop.
  expect(await measureOutputRmsDb()).toBe(-Infinity);

  await recordLaneByPedal(0);
  await waitUntil(async () => (await measureOutputRmsDb()) > AUDIBLE_RMS_DB);
  await app.panel.pressButton(PRESET_SWITCH);
  await recordLaneByPedal(1);

  await app.getControl('Stop Lane 1').click();
  await app.getControl('Live', 'tab').click();
  await app.getControl(/^Presets: Hard Tune/).waitFor();
  await app.captureOutput(1);
  await waitUntil(async () => (await measureOutputRmsDb()) > AUDIBLE_RMS_DB);
  expect(app.consoleErrors).toEqual([]);
});
