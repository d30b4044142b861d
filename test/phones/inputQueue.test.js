import path from 'node:path';
import {runProgram} from '../support/runProgram';
import {createSuiteDirectory} from '../support/temporaryDirectories';

const SHELL_DIRECTORY = 'modules/audio-engine/android/src/main/cpp';
const BLOCK_FRAMES = 96;
const MARGIN_FRAMES = 96;
const CALLBACKS_PER_SECOND = 48000 / BLOCK_FRAMES;

const bindingPath = path.join(createSuiteDirectory(), 'inputQueue');

beforeAll(() => {
  runProgram('c++', [
    '-std=c++20',
    '-Imodules/audio-engine/cpp',
    `-I${SHELL_DIRECTORY}`,
    `${SHELL_DIRECTORY}/InputQueue.cpp`,
    'test/phones/support/InputQueueBinding.cpp',
    '-o',
    bindingPath,
  ]);
});

/** Returns the number of input frames that arrive before each callback. */
const createArrivals = (durationSec, getFrameCount = () => BLOCK_FRAMES) =>
  Array.from({length: durationSec * CALLBACKS_PER_SECOND}, (_, index) =>
    getFrameCount(index),
  );

/** Returns each block from the first audible one on. `firstFrame` is 0 for a silent block. */
const runQueue = arrivals => {
  const input = [
    MARGIN_FRAMES,
    ...arrivals.flatMap(frameCount => [frameCount, BLOCK_FRAMES]),
  ].join(' ');
  const lines = runProgram(bindingPath, [], {input}).trim().split('\n');
  let capturedFrames = 0;
  const blocks = lines.map((line, index) => {
    const [firstFrame, lastFrame] = line.split(' ').map(Math.abs);
    capturedFrames += arrivals[index];
    return {firstFrame, lastFrame, delayFrames: capturedFrames - lastFrame};
  });
  return blocks.slice(blocks.findIndex(block => block.firstFrame > 0));
};

const countDiscontinuities = blocks =>
  blocks
    .slice(1)
    .filter((block, index) => block.firstFrame !== blocks[index].lastFrame + 1)
    .length;

test('the first 200 ms are silent, which leaves time to mute a lost route', () => {
  expect(runQueue(createArrivals(1))).toHaveLength(0.8 * CALLBACKS_PER_SECOND);
});

test('input that piled up before the output started is never heard', () => {
  const [firstBlock] = runQueue([4000, ...createArrivals(1)]);

  expect(firstBlock.delayFrames).toBe(MARGIN_FRAMES);
});

test.each([
  [
    'one block late now and then',
    index => [0, 2 * BLOCK_FRAMES][(index + 100) % 450] ?? BLOCK_FRAMES,
  ],
  ['in 20 ms bursts', index => (index % 10 === 0 ? 10 * BLOCK_FRAMES : 0)],
])('input that arrives %s is passed on without a gap', (_, getFrameCount) => {
  const blocks = runQueue(createArrivals(5, getFrameCount));

  expect(blocks.length).toBeGreaterThan(4 * CALLBACKS_PER_SECOND);
  expect(countDiscontinuities(blocks)).toBe(0);
});

test.each([
  ['the output stalls for 50 ms', [2400]],
  ['the output stalls for longer than the queue holds', [48000]],
  ['the input stalls for 50 ms', [...Array(24).fill(0), 2400]],
])('the delay returns to its first value after %s', (_, stall) => {
  const blocks = runQueue([
    ...createArrivals(1),
    ...stall,
    ...createArrivals(1),
  ]);

  expect(blocks.at(-1).delayFrames).toBe(blocks[0].delayFrames);
});

test('an input clock that runs 100 ppm fast does not add delay', () => {
  const blocks = runQueue(
    createArrivals(100, index => BLOCK_FRAMES + Number(index % 104 === 0)),
  );

  expect(blocks.filter(block => block.delayFrames > 3 * MARGIN_FRAMES)).toEqual(
    [],
  );
});
