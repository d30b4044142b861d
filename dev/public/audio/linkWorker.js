// Carries one stream's blocks between the worklet and the dev server, clear of the page's thread.

const TIMER_INTERVAL_MS = 10;

let stream = null;
let loop = null;
let timer = null;

const sendBlock = block => {
  for (
    let index = 0;
    loop && index < block.length;
    index += stream.channelCount
  ) {
    for (
      let channelIndex = 0;
      channelIndex < stream.channelCount;
      channelIndex++
    ) {
      block[index + channelIndex] =
        loop.channels[channelIndex % loop.channels.length][loop.frame];
    }
    loop.frame = (loop.frame + 1) % loop.channels[0].length;
  }
  if (stream.socket.readyState === WebSocket.OPEN) {
    stream.socket.send(block);
  }
};

const handlers = {
  open: ({url, workletPort, ...format}) => {
    const socket = new WebSocket(url);
    socket.binaryType = 'arraybuffer';
    socket.onopen = () => postMessage({isOpen: true});
    socket.onclose = () => postMessage({isOpen: false});
    socket.onmessage = ({data}) => {
      // A suspended worklet would queue this output and play it late.
      if (timer === null) {
        workletPort.postMessage(data, [data]);
      }
    };
    workletPort.onmessage = ({data}) => sendBlock(data);
    stream = {socket, ...format};
  },

  /** Replaces the worklet's input with looping `channels`, or restores it for null. */
  setLoop: ({channels}) => {
    loop = channels && {channels, frame: 0};
  },

  /** Clocks the stream while the browser's autoplay policy keeps the worklet suspended. */
  setTimerEnabled: ({isEnabled}) => {
    clearInterval(timer);
    const {bufferFrames, channelCount, sampleRateHz} = stream;
    let dueTimeMs = performance.now();
    const sendDueBlocks = () => {
      for (
        const nowMs = performance.now();
        dueTimeMs < nowMs;
        dueTimeMs += (1000 * bufferFrames) / sampleRateHz
      ) {
        sendBlock(new Float32Array(bufferFrames * channelCount));
      }
    };
    timer = isEnabled ? setInterval(sendDueBlocks, TIMER_INTERVAL_MS) : null;
  },
};

addEventListener('message', ({data: {type, ...options}}) =>
  handlers[type](options),
);
