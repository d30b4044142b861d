import path from 'node:path';
import {writeWavFile} from '../../dev/samples/wavFile';
import {measureToneDb} from '../support/measurements';
import {createSine, sliceSeconds} from '../support/signals';
import {createSuiteDirectory} from '../support/temporaryDirectories';
import {waitUntil} from '../support/waitUntil';
import {openApp} from './support';

const LOW_HZ = 120;
const HIGH_HZ = 1700;

const microphonePath = path.join(createSuiteDirectory(), 'tones.wav');
let app;

beforeEach(async () => {
  const [low, high] = [LOW_HZ, HIGH_HZ].map(frequencyHz =>
    createSine({frequencyHz, amplitude: 0.1, seconds: 10}),
  );
  writeWavFile(microphonePath, {
    channels: [low.map((sample, frame) => sample + high[frame])],
    sampleRateHz: 48000,
  });
  app = await openApp({
    microphonePath,
    panelSettings: {accessoryIds: ['headphones']},
  });
});

afterEach(() => app.close());

const clickControl = (name, role = 'button') =>
  app.screen.getByRole(role, {name}).click();

/** Returns the high tone's level over the low one's, once the output carries sound. */
const measureTiltDb = async () => {
  let getToneDb;
  await waitUntil(async () => {
    const {left, sampleRateHz} = await app.captureOutput(1);
    const settled = sliceSeconds(left, 0.8, 1, sampleRateHz);
    getToneDb = frequencyHz =>
      measureToneDb(settled, frequencyHz, sampleRateHz);
    return getToneDb(HIGH_HZ) > -35;
  });
  return getToneDb(HIGH_HZ) - getToneDb(LOW_HZ);
};

test('a purchase in the mic app unlocks a model, changes the sound and lasts offline', async () => {
  await clickControl('Monitor', 'switch');
  await clickControl(/Mic model · locked/);
  await clickControl(/^Long Distance/, 'radio');
  await app.screen.getByText(/that app is not on this phone/).waitFor();
  const lockedTiltDb = await measureTiltDb();

  await Promise.all([
    app.screen.getByText(/unlocked through Emberlark Mics/).waitFor(),
    app.panel.setSwitch('Bought in Emberlark Mics', true),
  ]);
  await app.screen.getByRole('heading', {name: 'Long Distance'}).waitFor();
  // The model's curve differs by about 30 dB between the two tones.
  expect(await measureTiltDb()).toBeGreaterThan(lockedTiltDb + 15);

  // With the mic app gone and the store out of reach, only the cache can unlock.
  await app.panel.setSwitch('Show store scenarios', true);
  await app.panel.selectChoice('App absent');
  await app.panel.setSwitch('Offline', true);
  await app.page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('longDistance'),
  );
  await app.reload();

  expect(await measureTiltDb()).toBeGreaterThan(lockedTiltDb + 15);
  await clickControl(/^Long Distance/);
  await clickControl('Shared unlock');
  await app.screen.getByText(/The store is out of reach/).waitFor();
  expect(app.consoleErrors).toEqual([]);
});
