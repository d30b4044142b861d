import debounce from 'lodash/debounce';

const WRITE_DELAY_MS = 400;

/** Wraps a redux-persist storage so that nothing is written while a control is still moving. */
export const createDebouncedStorage = (storage, onWriteError) => {
  const pendingValues = new Map();
  const scheduleWrite = debounce(() => {
    const writes = [...pendingValues].map(([key, value]) =>
      storage.setItem(key, value),
    );
    pendingValues.clear();
    return Promise.all(writes).catch(onWriteError);
  }, WRITE_DELAY_MS);

  return {
    getItem: key => storage.getItem(key),
    setItem: async (key, value) => {
      pendingValues.set(key, value);
      scheduleWrite();
    },
    flush: scheduleWrite.flush,
  };
};
