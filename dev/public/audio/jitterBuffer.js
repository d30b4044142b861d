export const QUANTUM_FRAMES = 128;

const MIN_WINDOW_SEC = 2;
const MAX_WINDOW_SEC = 16;
// A backlog above this comes from a stall and not from jitter, and is dropped at once.
const MAX_BACKLOG_SEC = 0.06;

/**
 * Queues the core's output, as quanta of interleaved stereo, until the sound card plays it. One
 * quantum is captured for each `read`, so every read that finds nothing adds a quantum of delay and
 * every skipped quantum removes one. Delay that a whole window did not need is removed again.
 */
export class JitterBuffer {
  constructor({sampleRateHz, minDelayFrames}) {
    this.quantaPerSec = sampleRateHz / QUANTUM_FRAMES;
    this.minDelayQuanta = Math.ceil(minDelayFrames / QUANTUM_FRAMES);
    this.queue = [];
    this.delayQuanta = 0;
    this.dropoutCount = 0;
    this.isPlaying = false;
    this.quantaSinceShrink = Infinity;
    this.windowSec = MIN_WINDOW_SEC;
    this.startWindow();
  }

  get delayFrames() {
    return Math.max(this.delayQuanta, this.minDelayQuanta) * QUANTUM_FRAMES;
  }

  write(samples) {
    for (let start = 0; start < samples.length; start += QUANTUM_FRAMES * 2) {
      this.queue.push(samples.subarray(start, start + QUANTUM_FRAMES * 2));
    }
  }

  /** Returns the next quantum, or null for silence. */
  read() {
    if (this.delayQuanta < this.minDelayQuanta || this.queue.length === 0) {
      this.growDelay();
      return null;
    }
    this.isPlaying = true;
    this.quantaSinceShrink++;
    const quantum = this.queue.shift();
    const skippedQuanta = this.queue.splice(0, this.takeSkipCount());
    this.delayQuanta -= skippedQuanta.length;
    return skippedQuanta.length > 0
      ? crossfadeQuanta(quantum, skippedQuanta.at(-1))
      : quantum;
  }

  growDelay() {
    this.delayQuanta++;
    this.dropoutCount += Number(this.isPlaying);
    this.isPlaying = false;
    // Shrinking caused this dropout, so the next attempt waits longer.
    if (this.quantaSinceShrink < MAX_WINDOW_SEC * this.quantaPerSec) {
      this.windowSec = Math.min(this.windowSec * 2, MAX_WINDOW_SEC);
      this.quantaSinceShrink = Infinity;
    }
    this.startWindow();
  }

  takeSkipCount() {
    const excessQuanta = Math.min(
      this.queue.length,
      this.delayQuanta - this.minDelayQuanta,
    );
    this.unusedQuanta = Math.min(this.unusedQuanta, excessQuanta);
    if (--this.remainingWindowQuanta > 0) {
      return Math.max(
        excessQuanta - Math.ceil(MAX_BACKLOG_SEC * this.quantaPerSec),
        0,
      );
    }
    const skipCount = this.unusedQuanta;
    if (skipCount > 0) {
      this.quantaSinceShrink = 0;
    }
    this.startWindow();
    return skipCount;
  }

  startWindow() {
    this.remainingWindowQuanta = this.windowSec * this.quantaPerSec;
    this.unusedQuanta = Infinity;
  }
}

const crossfadeQuanta = (from, to) =>
  from.map(
    (sample, index) =>
      sample + ((to[index] - sample) * Math.floor(index / 2)) / QUANTUM_FRAMES,
  );
