import {EventEmitter, on} from 'node:events';
import {deinterleaveChannels} from '../../../dev/samples';

const FRAME_BYTES = 2 * Float32Array.BYTES_PER_ELEMENT;

/**
 * Returns `captureOutput(durationSec)`, which resolves to the next `{left, right, sampleRateHz}` that
 * the core sends to `page`. It reads ahead of the jitter buffer, so a busy machine leaves no gaps.
 */
export const createOutputCapture = page => {
  const emitter = new EventEmitter();
  let sampleRateHz;

  page.on('websocket', socket => {
    const {pathname, searchParams} = new URL(socket.url());
    if (pathname === '/shell/control') {
      sampleRateHz = Number(searchParams.get('sampleRateHz'));
    } else if (pathname === '/shell/audio') {
      socket.on('framereceived', ({payload}) => emitter.emit('block', payload));
    }
  });

  return async durationSec => {
    const bytes = Buffer.alloc(
      Math.round(durationSec * sampleRateHz) * FRAME_BYTES,
    );
    let offset = 0;
    for await (const [block] of on(emitter, 'block')) {
      offset += block.copy(bytes, offset);
      if (offset === bytes.length) {
        break;
      }
    }
    const [left, right] = deinterleaveChannels(
      new Float32Array(bytes.buffer),
      2,
    );
    return {left, right, sampleRateHz};
  };
};
