import path from 'node:path';
import {writeWavFile} from '../../dev/samples/wavFile';
import {synthesizeVowel} from '../../dev/singer';
import {getCents, measurePitchHz} from '../support/measurePitch';
import {createSuiteDirectory} from '../support/temporaryDirectories';
import {openApp} from './support';

const TARGET_HZ = 220;
const SUNG_CENTS = -35;

const microphonePath = path.join(createSuiteDirectory(), 'flat.wav');
let app;

afterEach(() => app.close());

const measureOutputCents = async () => {
  const {left, sampleRateHz} = await app.captureOutput(3);
  return getCents(measurePitchHz(left, sampleRateHz, {startSec: 1}), TARGET_HZ);
};

test('a flat note sung into the microphone comes back in tune through Hard Tune', async () => {
  const note = synthesizeVowel({
    pitchHz: TARGET_HZ * 2 ** (SUNG_CENTS / 1200),
    durationSec: 10,
  });
  writeWavFile(microphonePath, {channels: [note], sampleRateHz: 48000});
  app = await openApp({
    microphonePath,
    panelSettings: {accessoryIds: ['headphones']},
  });
  await app.screen.getByRole('switch', {name: 'Monitor'}).click();
  expect(Math.abs((await measureOutputCents()) - SUNG_CENTS)).toBeLessThan(5);

  await app.screen.getByRole('button', {name: /^Presets:/}).click();
  await app.screen
    .getByRole('button', {name: 'Load Hard Tune', exact: true})
    .click();

  expect(Math.abs(await measureOutputCents())).toBeLessThan(5);
  expect(app.consoleErrors).toEqual([]);
});
