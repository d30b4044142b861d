import {pageStatus, panelSettings} from '../state';
import {openInput} from './inputs';

const NO_INPUT = {kind: null};

/** Keeps the panel's input connected to a stream until `stop`. */
export const startInputFeed = async ({
  context,
  node,
  worker,
  isInputEnabled,
}) => {
  let input = NO_INPUT;
  let sourceNode = null;
  let latestRequest = null;

  const updateClock = () =>
    worker.postMessage({
      type: 'setTimerEnabled',
      isEnabled: context.state !== 'running' && !input.track,
    });

  const setInput = nextInput => {
    input.track?.stop();
    sourceNode?.disconnect();
    input = nextInput;
    sourceNode =
      input.track &&
      context.createMediaStreamSource(new MediaStream([input.track]));
    sourceNode?.connect(node);
    input.track?.addEventListener('ended', reopenInput);
    worker.postMessage({type: 'setLoop', channels: input.channels});
  };

  const reopenInput = async () => {
    const request = isInputEnabled ? openInput(context.sampleRate) : NO_INPUT;
    latestRequest = request;
    const nextInput = await request;
    if (request !== latestRequest) {
      nextInput.track?.stop();
      return;
    }
    setInput(nextInput);
    pageStatus.setValues({activeInput: input.kind});
    // Browsers allow playback without a tap while the page captures a microphone.
    context.resume();
    updateClock();
  };

  const subscriptions = new AbortController();
  const {signal} = subscriptions;
  context.addEventListener('statechange', updateClock, {signal});
  navigator.mediaDevices.addEventListener(
    'devicechange',
    () => input.kind === 'fallbackSinger' && reopenInput(),
    {signal},
  );
  ['inputSource', 'inputFile'].forEach(key =>
    signal.addEventListener(
      'abort',
      panelSettings.watchValue(key, reopenInput),
    ),
  );
  await reopenInput();

  return {
    getLatencySec: () => input.track?.getSettings().latency ?? 0,
    stop: () => {
      subscriptions.abort();
      latestRequest = null;
      setInput(NO_INPUT);
    },
  };
};
