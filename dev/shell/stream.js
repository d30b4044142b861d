import isEqual from 'lodash/isEqual';
import {createCodedError} from '../../src/utils/errors';
import {OUTPUT_CHANNEL_COUNT} from '../addon';

const BLUETOOTH_DELAY_MS = 220;

/** Runs `engine` from `soundCard`. Calls to `open` and `close` must not overlap. */
export const createStream = (engine, soundCard) => {
  let configuration = null;

  const close = async () => {
    if (configuration) {
      configuration = null;
      await soundCard.close();
      engine.stopStream();
    }
  };

  const open = async nextConfiguration => {
    if (isEqual(configuration, nextConfiguration)) {
      return;
    }
    await close();
    const {input, output, bufferFrames} = nextConfiguration;
    const inputChannelCount = input?.channelCount ?? 0;
    const processBlock = (inputSamples, frameCount) => {
      const outputSamples = new Float32Array(frameCount * OUTPUT_CHANNEL_COUNT);
      engine.process(
        input ? inputSamples : null,
        inputChannelCount,
        outputSamples,
      );
      return outputSamples;
    };

    engine.startStream(soundCard.sampleRateHz);
    try {
      const outputDelayMs =
        output.kind === 'bluetooth' ? BLUETOOTH_DELAY_MS : 0;
      await soundCard.open(
        {bufferFrames, inputChannelCount, outputDelayMs},
        processBlock,
      );
    } catch (error) {
      engine.stopStream();
      throw createCodedError('streamUnavailable', error.message);
    }
    configuration = nextConfiguration;
  };

  const getRoute = async () =>
    configuration && {
      input: configuration.input,
      output: configuration.output,
      sampleRateHz: soundCard.sampleRateHz,
      ...(await soundCard.getStatus()),
    };

  return {open, close, getRoute};
};
