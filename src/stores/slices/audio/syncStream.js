import {shallowEqual} from 'react-redux';
import {createSerialQueue} from '../../../utils/createSerialQueue';
import {addCleanup, observeState} from '../../lifecycle';
import {selectStreamOptions} from './selectors';
import {applyRoute} from './thunks';
import {audioStateChanged} from '.';

// Delays settle and dropouts add up after the stream opens, and neither raises an event.
const ROUTE_POLL_INTERVAL_MS = 2000;

const applyStreamOptions = async (audio, options, previousOptions) => {
  if (!options) {
    await audio.stop();
    return null;
  }
  const {bufferFrames} = options;
  const isBufferChangeOnly = shallowEqual(
    {...previousOptions, bufferFrames},
    options,
  );
  return isBufferChangeOnly
    ? audio.setBuffer(bufferFrames)
    : audio.start(options);
};

/** Keeps the shell's stream equal to selectStreamOptions, and the stored route equal to the shell's. */
export const syncStream =
  () =>
  (dispatch, getState, {audio}) => {
    const enqueueTask = createSerialQueue();
    const applyRequestedRoute = requestRoute => {
      const {retryCount} = getState().audio;
      // The end of a call can be reported before the refusal that the call caused.
      const handleRefusal = () =>
        getState().audio.retryCount === retryCount
          ? dispatch(
              audioStateChanged({route: null, streamFault: 'unavailable'}),
            )
          : applyRequestedRoute(requestRoute);
      return requestRoute().then(
        route => dispatch(applyRoute(route)),
        handleRefusal,
      );
    };
    const updateRoute = requestRoute =>
      enqueueTask(() => applyRequestedRoute(requestRoute));

    dispatch(
      observeState(
        selectStreamOptions,
        (options, previousOptions) =>
          updateRoute(() =>
            applyStreamOptions(audio, options, previousOptions),
          ),
        shallowEqual,
      ),
    );

    const pollTimer = setInterval(
      () => updateRoute(() => audio.getRoute()),
      ROUTE_POLL_INTERVAL_MS,
    );
    dispatch(addCleanup(() => clearInterval(pollTimer)));
  };
