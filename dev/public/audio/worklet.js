import {JitterBuffer, QUANTUM_FRAMES} from './jitterBuffer.js';

const STATUS_INTERVAL_FRAMES = 32 * QUANTUM_FRAMES;

/** Sends input to the link worker in blocks of `bufferFrames` and plays what comes back. */
class SoundCardProcessor extends AudioWorkletProcessor {
  constructor({
    processorOptions: {bufferFrames, channelCount, minDelayFrames},
  }) {
    super();
    this.channelCount = channelCount;
    this.block = new Float32Array(bufferFrames * channelCount);
    this.blockOffset = 0;
    this.jitterBuffer = new JitterBuffer({
      sampleRateHz: sampleRate,
      minDelayFrames,
    });
    this.linkPort = null;
    this.isClosed = false;
    this.port.onmessage = ({data, ports: [linkPort]}) => {
      if (data === 'close') {
        this.isClosed = true;
      } else {
        this.linkPort = linkPort;
        linkPort.onmessage = event =>
          this.jitterBuffer.write(new Float32Array(event.data));
      }
    };
  }

  captureInput(channels) {
    for (let frame = 0; frame < QUANTUM_FRAMES; frame++) {
      for (
        let channelIndex = 0;
        channelIndex < this.channelCount;
        channelIndex++
      ) {
        this.block[this.blockOffset++] = channels[channelIndex]?.[frame] ?? 0;
      }
    }
    if (this.blockOffset === this.block.length) {
      this.linkPort.postMessage(this.block);
      this.blockOffset = 0;
    }
  }

  playOutput([left, right]) {
    const quantum = this.jitterBuffer.read();
    for (let frame = 0; quantum && frame < QUANTUM_FRAMES; frame++) {
      left[frame] = quantum[frame * 2];
      right[frame] = quantum[frame * 2 + 1];
    }
  }

  process([input], [output]) {
    if (this.linkPort) {
      this.captureInput(input);
      this.playOutput(output);
    }
    if (currentFrame % STATUS_INTERVAL_FRAMES === 0) {
      const {delayFrames, dropoutCount} = this.jitterBuffer;
      this.port.postMessage({delayFrames, dropoutCount});
    }
    return !this.isClosed;
  }
}

registerProcessor('sound-card', SoundCardProcessor);
