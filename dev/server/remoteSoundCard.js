import {MAX_BLOCK_FRAMES} from '../addon';
import {convertBytesToSamples} from '../samples';

/**
 * The shell's sound card, played by the browser behind `rpc`. Each stream has its own WebSocket, on
 * which every block of interleaved float input is answered by one of stereo output.
 */
export const createRemoteSoundCard = (rpc, sampleRateHz) => {
  let stream = null;

  const attachSocket = socket => {
    if (!stream || stream.socket) {
      socket.close();
      return;
    }
    stream.socket = socket;
    // A stream without input sends one silent channel as its clock.
    const frameBytes =
      Math.max(stream.inputChannelCount, 1) * Float32Array.BYTES_PER_ELEMENT;
    socket.on('message', bytes => {
      const frameCount = bytes.length / frameBytes;
      if (!Number.isInteger(frameCount) || frameCount > MAX_BLOCK_FRAMES) {
        socket.close();
        return;
      }
      const input = convertBytesToSamples(bytes);
      socket.send(stream.processBlock(input, frameCount));
    });
  };

  const close = async () => {
    // The page may be gone already, and its stream with it.
    await Promise.allSettled([rpc.closeStream()]);
    stream.socket?.removeAllListeners('message').close();
    stream = null;
  };

  const open = async (options, processBlock) => {
    stream = {
      inputChannelCount: options.inputChannelCount,
      processBlock,
      socket: null,
    };
    try {
      await rpc.openStream(options);
    } catch (error) {
      await close();
      throw error;
    }
  };

  return {
    sampleRateHz,
    open,
    close,
    getStatus: () => rpc.getStreamStatus(),
    attachSocket,
  };
};
