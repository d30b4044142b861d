import {deinterleaveChannels, interleaveChannels} from '../samples';

/**
 * A sound card with no clock, for tests: audio advances only in `process`.
 * Every sound card has `sampleRateHz`, `open`, `close` and `getStatus`.
 */
export const createManualSoundCard = ({
  sampleRateHz = 48000,
  inputLatencyMs = 0,
  outputLatencyMs = 0,
} = {}) => {
  let stream = null;

  /**
   * Runs one Float32Array per input channel through the open stream in blocks of its buffer size,
   * and returns the output as `{left, right}`. Device channels beyond `channels` are silent.
   */
  const process = channels => {
    if (!stream) {
      throw new Error('Cannot process audio: no stream is open.');
    }
    const {bufferFrames, inputChannelCount, processBlock} = stream;
    const frameCount = channels[0].length;
    const channelCount = Math.max(inputChannelCount, 1);
    const input = interleaveChannels(
      Array.from(
        {length: channelCount},
        (_, index) => channels[index] ?? new Float32Array(frameCount),
      ),
    );
    const output = new Float32Array(frameCount * 2);
    for (let start = 0; start < frameCount; start += bufferFrames) {
      const end = Math.min(start + bufferFrames, frameCount);
      output.set(
        processBlock(
          input.subarray(start * channelCount, end * channelCount),
          end - start,
        ),
        start * 2,
      );
    }
    const [left, right] = deinterleaveChannels(output, 2);
    return {left, right};
  };

  return {
    sampleRateHz,
    open: async (options, processBlock) => {
      stream = {...options, processBlock};
    },
    close: async () => {
      stream = null;
    },
    getStatus: async () => ({
      bufferFrames: stream.bufferFrames,
      inputLatencyMs,
      outputLatencyMs: outputLatencyMs + stream.outputDelayMs,
      dropoutCount: 0,
    }),
    isOpen: () => stream !== null,
    process,
  };
};
