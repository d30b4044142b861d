import path from 'node:path';
import {writeWavFile} from '../../dev/samples/wavFile';
import {createSilence, createSine} from '../support/signals';
import {createSuiteDirectory} from '../support/temporaryDirectories';
import {openApp} from './support';

const SINE_PEAK_DB = -12;

// A sine on the first channel only, so that a mono input reads it 6 dB lower.
const stereoPath = path.join(createSuiteDirectory(), 'stereo.wav');
writeWavFile(stereoPath, {
  channels: [createSine(), createSilence()],
  sampleRateHz: 48000,
});
let app;

afterEach(() => app.close());

const waitForLevel = levelDb =>
  app.screen
    .locator(`[aria-label="Input level"][aria-valuenow="${levelDb}"]`)
    .waitFor();

test('without a microphone, the singer plays and the page says so', async () => {
  app = await openApp({panelSettings: {inputSource: 'microphone'}});
  await app.page.addInitScript(() => {
    navigator.mediaDevices.enumerateDevices = async () => [];
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('', 'NotFoundError'));
  });
  await app.reload();

  await app.screen.getByText(/cents/).waitFor();
  expect(await app.page.getByRole('banner').innerText()).toMatch(
    /synthesized singer/,
  );
});

test('a refused browser permission blocks the microphone until it is granted', async () => {
  app = await openApp({microphonePath: stereoPath, permissions: []});
  const banner = app.screen.getByText('Microphone access is off');
  await banner.waitFor();

  await app.page.context().grantPermissions(['microphone']);

  await waitForLevel(SINE_PEAK_DB - 6);
  expect(await banner.count()).toBe(0);
});

test('the interface keeps its channels apart, also after a reload', async () => {
  app = await openApp({microphonePath: stereoPath});
  await app.panel.setSwitch('USB interface', true);
  await app.reload();

  await waitForLevel(SINE_PEAK_DB);
  expect(app.consoleErrors).toEqual([]);
});

test('a file chosen in the panel is the input, also after a reload', async () => {
  app = await openApp();
  app.page.on('filechooser', chooser => chooser.setFiles(stereoPath));
  await app.panel.selectChoice('File');
  await waitForLevel(SINE_PEAK_DB);
  await app.reload();

  await waitForLevel(SINE_PEAK_DB);
  expect(await app.page.getByText('The file plays in a loop').count()).toBe(1);
});

test('a second tab says why it waits, and starts when the first closes', async () => {
  app = await openApp();
  const secondPage = await app.page.context().newPage();
  await secondPage.goto(app.page.url());
  await secondPage.locator('[data-message*="another tab"]').waitFor();

  await app.page.close();

  await expect(
    secondPage.getByLabel('Input level').waitFor(),
  ).resolves.toBeUndefined();
});
