import {concatSignals} from '../../dev/samples';
import {waitUntil} from './waitUntil';

// Less than the playback buffer holds at 44.1 and 48 kHz.
const STEP_FRAMES = 8192;

/** Resolves when the core's playback buffer is full and its takes are nearly all on disk. */
const waitForDiskThreads = audio =>
  waitUntil(async () => {
    const {unrenderedBlockCount, unwrittenFrameCount} =
      await audio.getTransportBacklog();
    return unrenderedBlockCount === 0 && unwrittenFrameCount < STEP_FRAMES;
  });

/**
 * Runs `input` (a Float32Array, or one per channel) through `process(channels)` as fast as the disk
 * threads allow, so that the result is that of real time. Resolves to {left, right}.
 */
export const pumpAudio = async ({audio, process}, input) => {
  const channels = [input].flat();
  const outputs = [];
  for (let start = 0; start < channels[0].length; start += STEP_FRAMES) {
    await waitForDiskThreads(audio);
    outputs.push(
      process(
        channels.map(channel => channel.subarray(start, start + STEP_FRAMES)),
      ),
    );
  }
  return {
    left: concatSignals(...outputs.map(({left}) => left)),
    right: concatSignals(...outputs.map(({right}) => right)),
  };
};
