import {AxeBuilder} from '@axe-core/playwright';
import {sizes} from '../../src/constants/theme';
import {openApp} from './support';

const TEST_TIMEOUT_MS = 480000;
const SMALL_PHONE = {width: 360, height: 640};
const SERIOUS_IMPACTS = ['serious', 'critical'];
const CONTROL_SELECTOR = ['button', 'link', 'radio', 'slider', 'switch', 'tab']
  .map(role => `[role=${role}]:visible`)
  .join();

// Each screen is reached from the one before it by pressing the controls with these labels.
const NAVIGATION_STEPS = [
  {heading: 'Emberlark', labels: []},
  {heading: 'Monitor through the speaker?', labels: ['Monitor']},
  {heading: 'Song key', labels: ['Cancel', 'Song key: off']},
  {heading: 'Effect for slot 4', labels: ['Close', 'Slot 4: Empty']},
  {heading: 'Pitch Fix', labels: ['Pitch Fix', 'Edit Pitch Fix']},
  {heading: 'Presets', labels: ['Back', /^Presets:/]},
  {heading: 'Mic Room', labels: ['Back', /^No mic model/, /^Amber Tube,/]},
  {heading: 'Recorder', labels: ['Back', 'Recorder', 'Punch']},
  {heading: 'Projects', labels: ['Projects']},
  {heading: 'Track 1', labels: ['Back', 'Effects of Track 1']},
  {heading: 'Studio Editor', labels: ['Back', 'Edit Track 1']},
  {heading: 'Music library', labels: ['Back', 'Import a song', /^Music lib/]},
  {heading: 'Import', labels: [/^Harbor Lights/, 'Voice cancel']},
  {heading: 'Export', labels: ['Back', 'Export']},
  {heading: 'Looper', labels: ['Close', 'Looper']},
  {heading: 'Tools', labels: ['Record Lane 1', 'Tools']},
  {heading: 'Tools', labels: ['Stop the loop', 'Warm-ups']},
  {heading: 'Settings', labels: ['Settings']},
  {heading: 'MIDI', labels: [/^MIDI mappings/]},
  {heading: 'Store', labels: ['Back', 'Store']},
  {heading: 'Privacy', labels: ['Back', 'Privacy']},
  {heading: 'Licenses', labels: ['Back', 'Licenses']},
];

let app;

beforeEach(async () => {
  app = await openApp({viewport: SMALL_PHONE});
  await app.panel.pressButton('Unlock everything');
});

afterEach(() => app.close());

const getControl = label =>
  app.screen.getByLabel(label, {exact: true}).filter({visible: true});

const listAxeViolations = async () => {
  const {violations} = await new AxeBuilder({page: app.page})
    .include('#app')
    .analyze();
  return violations
    .filter(({impact}) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
};

const listSmallControls = () =>
  app.screen
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls, minPoints) =>
        controls
          .filter(
            ({offsetWidth, offsetHeight}) =>
              Math.min(offsetWidth, offsetHeight) < minPoints,
          )
          .map(({ariaLabel}) => `under ${minPoints} points: ${ariaLabel}`),
      sizes.touchTarget,
    );

test(
  'no screen has a serious axe violation, a small control or a console error',
  async () => {
    const faults = [];

    for (const {heading, labels} of NAVIGATION_STEPS) {
      for (const label of labels) {
        await getControl(label).click();
      }
      await app.screen
        .getByRole('heading', {name: heading, exact: true})
        .waitFor();
      const screenFaults = [
        ...(await listAxeViolations()),
        ...(await listSmallControls()),
        ...app.consoleErrors.splice(0),
      ];
      faults.push(...screenFaults.map(fault => `${heading}: ${fault}`));
    }

    expect(faults).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);

test('a toast on the Looper ends above the first record button', async () => {
  await app.panel.setSwitch('Headphones', true);
  await app.panel.setSwitch('Low storage', true);
  await getControl('Looper').click();
  const recordButton = getControl('Record Lane 1');

  await recordButton.click();

  const toast = app.screen
    .getByRole('alert')
    .filter({hasText: 'Storage is low'});
  // Hovering waits for the toast to finish sliding in.
  await toast.hover();
  const toastBox = await toast.boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThanOrEqual(
    (await recordButton.boundingBox()).y,
  );
});
