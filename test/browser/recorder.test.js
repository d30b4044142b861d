import {readWavFile} from '../../dev/samples/wavFile';
import {measureMaxDifference, measurePeakDb} from '../support/measurements';
import {sliceSeconds} from '../support/signals';
import {openApp} from './support';

// What the ruler spans while the project is shorter than this.
const OVERVIEW_SEC = 15;
// A marker's label is rounded down by up to 0.1 s, and an edit fades for 10 ms beyond its region.
const EDIT_END_MARGIN_SEC = 0.11;
const TEST_TIMEOUT_MS = 300000;

let app;
beforeEach(async () => {
  app = await openApp();
});
afterEach(() => app.close());

const pressControl = (name, role) => app.getControl(name, role).click();

const dragAcross = async (locator, startFraction, endFraction) => {
  const {x, y, width, height} = await locator.boundingBox();
  const {mouse} = app.page;
  await mouse.move(x + width * startFraction, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * endFraction, y + height / 2, {steps: 5});
  await mouse.up();
};

/** Returns the two times in the spoken name of the loop or punch markers, in seconds. */
const readMarkersSec = async markers => {
  const label = await markers.getAttribute('aria-label');
  return [...label.matchAll(/(\d+):([\d.]+)/g)].map(
    ([, minutes, seconds]) => 60 * minutes + Number(seconds),
  );
};

/** Returns a function that slices the downloaded mix by seconds. */
const exportMix = async () => {
  await pressControl('Export');
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    pressControl('Export and share'),
  ]);
  expect(download.suggestedFilename()).toBe('Song 1.wav');
  const {channels, sampleRateHz} = readWavFile(await download.path());
  return (startSec, endSec) =>
    sliceSeconds(channels[0], startSec, endSec, sampleRateHz);
};

test(
  'a take is recorded, punched in, edited and exported',
  async () => {
    await app.panel.pressButton('Unlock everything');
    // Without effects, no tail carries a change beyond its region.
    for (const effectName of ['Compressor', 'Delay', 'Reverb']) {
      await app.getControl(new RegExp(effectName), 'switch').uncheck();
    }
    await pressControl('Recorder', 'tab');
    await pressControl('Punch', 'switch');
    await dragAcross(app.getControl(/^Punch 0/), 0.01, 2 / OVERVIEW_SEC);
    expect(await readMarkersSec(app.getControl(/^Punch 0/))).toEqual([2, 4]);
    await pressControl('Punch', 'switch');

    await pressControl('Record');
    await app.page.waitForFunction(
      () => document.querySelector('[aria-label=Playhead]').ariaValueNow >= 8,
    );
    await pressControl('Stop recording');
    const sliceOriginal = await exportMix();

    await pressControl('Punch', 'switch');
    await pressControl('Record');
    await app.getControl('Stop recording').waitFor();
    await pressControl('Edit Track 1');
    await dragAcross(app.getControl('Waveform of Track 1', 'img'), 0.6, 0.8);
    await pressControl('Delete');
    await pressControl('Set loop');
    const [gapStartSec, gapEndSec] = await readMarkersSec(
      app.getControl(/^Loop 0/),
    );
    await pressControl('Back');
    const sliceEdited = await exportMix();

    const measureChange = (...span) =>
      measureMaxDifference(sliceEdited(...span), sliceOriginal(...span));
    expect(measurePeakDb(sliceOriginal(0, 2))).toBeGreaterThan(-40);
    expect(measureChange(0, 2)).toBe(0);
    expect(measureChange(2, 4)).toBeGreaterThan(0.01);
    expect(measurePeakDb(sliceEdited(2.1, 3.9))).toBeGreaterThan(-40);
    expect(measureChange(4, gapStartSec - 0.1)).toBe(0);
    expect(measurePeakDb(sliceEdited(gapStartSec + 0.2, gapEndSec - 0.1))).toBe(
      -Infinity,
    );
    expect(measureChange(gapEndSec + EDIT_END_MARGIN_SEC)).toBe(0);
    expect(app.consoleErrors).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
