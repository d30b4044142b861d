import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import useServices from './useServices';

/**
 * Listens to an audio event while the screen is focused. Use it in leaf components only, so that
 * fast events re-render no screen.
 */
const useAudioEvent = (eventName, listener) => {
  const {audio} = useServices();
  const isFocused = useIsFocused();
  const handleEvent = useEffectEvent(listener);

  useEffect(
    () =>
      isFocused
        ? audio.on(eventName, payload => handleEvent(payload))
        : undefined,
    [audio, eventName, isFocused],
  );
};

export default useAudioEvent;
