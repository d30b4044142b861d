import {concatSignals} from '../../../dev/samples';
import {selectLoop} from '../../../src/stores/slices/looper/selectors';
import {advanceLane} from '../../../src/stores/slices/looper/thunks';
import {settingsChanged} from '../../../src/stores/slices/settings';
import {toggleMetronome} from '../../../src/stores/slices/tools/thunks';
import {launchUnlockedLooper} from '../../support/launchLooper';
import {
  measureMaxDifference,
  measureMaxSecondDifference,
  measurePeak,
} from '../../support/measurements';
import {
  convertToFrames,
  createImpulses,
  findOnsetFrames,
} from '../../support/onsets';
import {
  countFrames,
  createNoise,
  createSilence,
  createSine,
  sliceSeconds,
} from '../../support/signals';

let app;

beforeEach(async () => {
  app = await launchUnlockedLooper();
});

test.each([1.85, 2, 2.2])(
  'acceptance 9: a take of %f s at 120 BPM makes a loop of exactly 1 bar, 96,000 frames',
  async seconds => {
    await app.savePass(0, createImpulses(seconds, [0.5]));
    const [firstFrame, secondFrame] = findOnsetFrames(
      await app.processSilence(4),
    );

    expect(selectLoop(app.getState()).lengthBars).toBe(1);
    expect(app.readLane(0)).toHaveLength(96000);
    expect(secondFrame - firstFrame).toBe(96000);
  },
);

test.each([
  {metronomeBpm: 120, beatsPerBar: 4, seconds: 0.2, lengthBars: 1},
  {metronomeBpm: 120, beatsPerBar: 4, seconds: 2.99, lengthBars: 1},
  {metronomeBpm: 120, beatsPerBar: 4, seconds: 3.01, lengthBars: 2},
  {metronomeBpm: 150, beatsPerBar: 3, seconds: 5, lengthBars: 4},
])(
  '$seconds s at $metronomeBpm BPM in $beatsPerBar rounds to $lengthBars bars',
  async ({seconds, lengthBars, ...settings}) => {
    app.dispatch(settingsChanged(settings));
    await app.savePass(0, createSine({seconds}));
    expect(selectLoop(app.getState()).lengthBars).toBe(lengthBars);
  },
);

describe.each([
  ['early', 1.7],
  ['late', 2.3],
])('a take that is stopped %s', (_, stopSec) => {
  const recordAcrossStop = async input =>
    concatSignals(
      await app.recordPass(0, sliceSeconds(input, 0, stopSec)),
      await app.processInput(sliceSeconds(input, stopSec)),
    );

  test('plays the whole bar in phase from the second lap on', async () => {
    const input = createNoise({seconds: 6});
    const output = await recordAcrossStop(input);
    const startSec = Math.max(stopSec, 2) + 0.01;

    expect(
      measureMaxDifference(
        sliceSeconds(output, startSec, 4),
        sliceSeconds(input, startSec - 2, 2),
      ),
    ).toBeLessThan(1e-6);
  });

  test('carries a held note over the seam without a click', async () => {
    const note = createSine({frequencyHz: 220.25, seconds: 7});
    expect(
      measureMaxSecondDifference(await recordAcrossStop(note)),
    ).toBeLessThan(0.001);
  });

  test('leaves no gap in a held note at the seam', async () => {
    const note = createSine({seconds: 7});
    const output = await recordAcrossStop(note);
    expect(
      measureMaxDifference(sliceSeconds(output, 3), sliceSeconds(note, 3)),
    ).toBeLessThan(1e-4);
  });
});

test('a first take closes by itself at 2 minutes and plays on', async () => {
  await app.dispatch(advanceLane(0));
  const output = await app.processInput(createImpulses(121, [0.5, 119.9]));
  await app.waitForStorage();

  expect(findOnsetFrames(output)).toEqual([countFrames(120.5)]);
  expect(selectLoop(app.getState()).lengthBars).toBe(60);
  expect(app.getLaneStates()[0]).toBe('playing');
  expect(app.getLastMessage()).toMatch('at most 2 minutes');
});

test('a second lane that is pressed during the first take starts when that take ends', async () => {
  await app.dispatch(advanceLane(0));
  await app.processSilence(1.8);
  await app.savePass(1, createImpulses(1, [0.1, 0.7]));

  expect(findOnsetFrames(app.readLane(0))).toEqual([countFrames(1.9)]);
  expect(findOnsetFrames(app.readLane(1))).toEqual([countFrames(0.5)]);
});

describe('with the metronome on', () => {
  beforeEach(() => {
    app.dispatch(toggleMetronome());
  });

  test('the take waits for the next downbeat', async () => {
    await app.processSilence(1);
    await app.savePass(0, createImpulses(3, [0.5, 1.25]));
    expect(findOnsetFrames(app.readLane(0))).toEqual([countFrames(0.25)]);
  });

  test('a press just after a downbeat starts from that downbeat', async () => {
    await app.processSilence(2.1);
    await app.savePass(0, createImpulses(2, [0.15, 1.95]));
    expect(findOnsetFrames(app.readLane(0))).toEqual(
      convertToFrames([0.05, 0.25]),
    );
  });

  test('a take that is stopped before its downbeat leaves no loop', async () => {
    await app.processSilence(1);
    await app.recordPass(0, createSine({seconds: 0.5}));
    await app.processSilence(1);

    expect(app.getLaneStates()[0]).toBe('empty');
    expect(app.listFileNames()).toEqual([]);
  });

  test('the click is not recorded', async () => {
    await app.savePass(0, createSilence({seconds: 2}));
    expect(measurePeak(app.readLane(0))).toBe(0);
  });
});
