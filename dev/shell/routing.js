import xor from 'lodash/xor';
import {createSerialQueue} from '../../src/utils/createSerialQueue';
import {createCodedError} from '../../src/utils/errors';
import {ROUTE_LOSS_REASONS} from '../addon';
import {listDevices, selectDevices} from './devices';
import {createStream} from './stream';

/** Simulates a phone's audio session: its devices, route changes and interruptions. */
export const createRouting = ({engine, soundCard, emit}) => {
  const stream = createStream(engine, soundCard);
  const enqueue = createSerialQueue();
  const focus = {
    isCallActive: false,
    isOtherAppPlaying: false,
    isMixingEnabled: false,
  };
  let isInterrupted = false;
  let accessoryIds = [];
  let streamOptions = null;

  const serializeCalls =
    operation =>
    (...args) =>
      enqueue(() => operation(...args));

  const openStream = () =>
    stream.open({
      ...selectDevices(listDevices(accessoryIds), streamOptions),
      bufferFrames: streamOptions.bufferFrames,
    });

  const start = async options => {
    if (isInterrupted) {
      throw createCodedError(
        'streamUnavailable',
        'The audio session is interrupted.',
      );
    }
    streamOptions = options;
    await openStream();
    return stream.getRoute();
  };

  const setAccessoryPlugged = async (accessoryId, isPlugged) => {
    if (accessoryIds.includes(accessoryId) === isPlugged) {
      return;
    }
    accessoryIds = xor(accessoryIds, [accessoryId]);
    const devices = listDevices(accessoryIds);
    const previousRoute = await stream.getRoute();
    const isRouteLost = [previousRoute?.input, previousRoute?.output].some(
      device =>
        device && ![...devices.inputs, ...devices.outputs].includes(device),
    );
    if (isRouteLost) {
      engine.handleRouteLoss(ROUTE_LOSS_REASONS.deviceRemoved);
    }
    if (previousRoute) {
      await openStream();
    }
    const removalReason = isRouteLost ? 'routeLost' : 'removed';
    const reason = isPlugged ? 'added' : removalReason;
    emit('deviceChanged', {reason, route: await stream.getRoute(), devices});
  };

  const updateFocus = serializeCalls(async changes => {
    Object.assign(focus, changes);
    const wasInterrupted = isInterrupted;
    isInterrupted =
      focus.isCallActive || (focus.isOtherAppPlaying && !focus.isMixingEnabled);
    if (isInterrupted === wasInterrupted) {
      return;
    }
    if (isInterrupted) {
      engine.handleRouteLoss(ROUTE_LOSS_REASONS.interrupted);
      await stream.close();
    }
    emit('interruption', {isInterrupted});
  });

  return {
    functions: {
      start: serializeCalls(start),
      stop: serializeCalls(stream.close),
      getRoute: serializeCalls(stream.getRoute),
      listDevices: async () => listDevices(accessoryIds),
      setRouting: enabledOptions =>
        updateFocus({
          isMixingEnabled: enabledOptions.includes('mixWithOthers'),
        }),
    },
    controls: {
      setAccessoryPlugged: serializeCalls(setAccessoryPlugged),
      setCallActive: isCallActive => updateFocus({isCallActive}),
      setOtherAppPlaying: isOtherAppPlaying => updateFocus({isOtherAppPlaying}),
    },
  };
};
