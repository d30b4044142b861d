import {useRef} from 'react';

/**
 * Carries a number between the callbacks of a gesture that runs on the JavaScript thread. A shared
 * value cannot: on a phone its writes are asynchronous, so the next callback can read the old one.
 */
const useGestureValue = () => {
  const valueRef = useRef(0);
  return {
    get: () => valueRef.current,
    set: value => {
      valueRef.current = value;
    },
  };
};

export default useGestureValue;
