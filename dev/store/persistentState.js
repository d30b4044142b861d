import mitt from 'mitt';

/** An observable object, kept under `key` in the optional localStorage-like `storage`. */
export const createPersistentState = ({storage, key, initialState}) => {
  const emitter = mitt();
  let state = {...initialState, ...JSON.parse(storage?.getItem(key) ?? '{}')};

  return {
    get: () => state,
    update: changes => {
      state = {...state, ...changes};
      storage?.setItem(key, JSON.stringify(state));
      emitter.emit('change');
    },
    subscribe: listener => {
      emitter.on('change', listener);
      return () => emitter.off('change', listener);
    },
  };
};
