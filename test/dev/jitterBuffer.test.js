import {
  JitterBuffer,
  QUANTUM_FRAMES,
} from '../../dev/public/audio/jitterBuffer';

const SAMPLE_RATE_HZ = 48000;
const MIN_DELAY_FRAMES = 2 * QUANTUM_FRAMES;

/** Echoes each captured quantum, filled with its own index, through a link that can stall. */
const createLink = () => {
  const buffer = new JitterBuffer({
    sampleRateHz: SAMPLE_RATE_HZ,
    minDelayFrames: MIN_DELAY_FRAMES,
  });
  const inFlight = [];
  const played = [];

  const advanceTime = (durationSec, {isStalled = false} = {}) => {
    for (
      let frame = 0;
      frame < durationSec * SAMPLE_RATE_HZ;
      frame += QUANTUM_FRAMES
    ) {
      if (!isStalled) {
        inFlight.splice(0).forEach(quantum => buffer.write(quantum));
      }
      inFlight.push(new Float32Array(QUANTUM_FRAMES * 2).fill(played.length));
      played.push(buffer.read());
    }
  };

  const measureDelayFrames = () =>
    (played.length - 1 - played.at(-1)[0]) * QUANTUM_FRAMES;

  return {buffer, played, advanceTime, measureDelayFrames};
};

const createStalledLink = stallSec => {
  const link = createLink();
  link.advanceTime(1);
  link.advanceTime(stallSec, {isStalled: true});
  return link;
};

test('a steady link plays at the minimum delay with no dropout', () => {
  const link = createLink();
  link.advanceTime(10);
  expect(link.measureDelayFrames()).toBe(MIN_DELAY_FRAMES);
  expect(link.buffer.dropoutCount).toBe(0);
});

test.each([0.02, 0.5, 5])(
  'the delay returns to its first value after a stall of %d s',
  stallSec => {
    const link = createStalledLink(stallSec);
    link.advanceTime(2.1);
    expect(link.measureDelayFrames()).toBe(MIN_DELAY_FRAMES);
    expect(link.buffer.dropoutCount).toBe(1);
  },
);

test('the reported delay is the measured delay while the buffer has grown', () => {
  const link = createStalledLink(0.03);
  link.advanceTime(0.5);
  expect(link.buffer.delayFrames).toBeGreaterThan(MIN_DELAY_FRAMES);
  expect(link.buffer.delayFrames).toBe(link.measureDelayFrames());
});

test('the backlog of a long stall is dropped at once', () => {
  const link = createStalledLink(5);
  link.advanceTime(0.01);
  expect(link.measureDelayFrames()).toBeLessThan(0.07 * SAMPLE_RATE_HZ);
});

test('recurring jitter stops causing dropouts', () => {
  const link = createLink();
  for (let stallIndex = 0; stallIndex < 20; stallIndex++) {
    link.advanceTime(5);
    link.advanceTime(0.01, {isStalled: true});
  }
  expect(link.buffer.dropoutCount).toBeLessThanOrEqual(3);
});

test('shrinking crossfades over the skipped audio', () => {
  const link = createStalledLink(0.03);
  link.advanceTime(2.1);
  const samples = link.played.filter(Boolean).flatMap(quantum => [...quantum]);
  expect(
    samples.slice(1).every((sample, index) => sample - samples[index] < 1.5),
  ).toBe(true);
});
