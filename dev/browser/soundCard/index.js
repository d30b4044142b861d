import {SAMPLE_RATES_HZ} from '../../../src/domain/route';
import {QUANTUM_FRAMES} from '../../public/audio/jitterBuffer';
import {getShellSocketUrl} from '../serverUrl';
import {startInputFeed} from './inputFeed';

const createContext = () => {
  const context = new AudioContext({latencyHint: 0});
  if (SAMPLE_RATES_HZ.includes(context.sampleRate)) {
    return context;
  }
  context.close();
  return new AudioContext({latencyHint: 0, sampleRate: 48000});
};

const startLinkWorker = (workletPort, format) =>
  new Promise((resolve, reject) => {
    // Served as it is from dev/public, like the worklet.
    const worker = new Worker(`${location.origin}/audio/linkWorker.js`);
    worker.postMessage(
      {type: 'open', url: getShellSocketUrl('audio'), workletPort, ...format},
      [workletPort],
    );
    worker.onerror = () => reject(new Error('The link worker did not load.'));
    worker.onmessage = ({data}) =>
      data.isOpen
        ? resolve(worker)
        : reject(new Error('The audio socket closed.'));
  });

/** The browser's end of the shell's sound card: microphone → worklet → worker → server, and back. */
export const createSoundCard = async () => {
  const context = createContext();
  await context.audioWorklet.addModule('/audio/worklet.js');
  ['click', 'keyup'].forEach(type =>
    document.addEventListener(type, () => context.resume(), {capture: true}),
  );
  const sampleRateHz = context.sampleRate;
  let stream = null;

  const openStream = async ({
    bufferFrames: requestedFrames,
    inputChannelCount,
    outputDelayMs,
  }) => {
    const bufferFrames = Math.max(requestedFrames, QUANTUM_FRAMES);
    const channelCount = Math.max(inputChannelCount, 1);
    // The browser renders a device buffer in one burst, so no reply can arrive within it.
    const minDelayFrames =
      bufferFrames + Math.round(context.baseLatency * sampleRateHz);
    const {port1, port2} = new MessageChannel();
    const worker = await startLinkWorker(port1, {
      bufferFrames,
      channelCount,
      sampleRateHz,
    });
    const node = new AudioWorkletNode(context, 'sound-card', {
      channelCount,
      channelCountMode: 'explicit',
      outputChannelCount: [2],
      processorOptions: {bufferFrames, channelCount, minDelayFrames},
    });
    const inputFeed = await startInputFeed({
      context,
      node,
      worker,
      isInputEnabled: inputChannelCount > 0,
    });
    const delayNode = new DelayNode(context, {delayTime: outputDelayMs / 1000});
    node.connect(delayNode).connect(context.destination);

    const link = {delayFrames: minDelayFrames, dropoutCount: 0};
    node.port.onmessage = ({data}) => Object.assign(link, data);
    node.port.postMessage('open', [port2]);
    stream = {
      bufferFrames,
      outputDelayMs,
      worker,
      node,
      delayNode,
      inputFeed,
      link,
    };
  };

  const closeStream = () => {
    if (stream) {
      stream.inputFeed.stop();
      stream.node.port.postMessage('close');
      stream.delayNode.disconnect();
      stream.worker.terminate();
      stream = null;
    }
  };

  const getStreamStatus = () => {
    const {bufferFrames, outputDelayMs, inputFeed, link} = stream;
    const outputSec =
      link.delayFrames / sampleRateHz +
      context.baseLatency +
      (context.outputLatency ?? 0);
    return {
      bufferFrames,
      inputLatencyMs: inputFeed.getLatencySec() * 1000,
      outputLatencyMs: outputSec * 1000 + outputDelayMs,
      dropoutCount: link.dropoutCount,
    };
  };

  return {sampleRateHz, openStream, closeStream, getStreamStatus};
};
