/**
 * Wraps a redux-persist storage so that values are written by `flush` alone. A value whose write
 * fails stays pending, and a key that could not be read is not overwritten with defaults.
 */
export const createBufferedStorage = (storage, onReadError) => {
  const pendingValues = new Map();
  const unreadableKeys = new Set();

  const writeValue = async ([key, value]) => {
    await storage.setItem(key, value);
    if (pendingValues.get(key) === value) {
      pendingValues.delete(key);
    }
  };

  return {
    getItem: key =>
      storage.getItem(key).catch(error => {
        unreadableKeys.add(key);
        onReadError(error);
        return null;
      }),
    setItem: async (key, value) => {
      if (!unreadableKeys.has(key)) {
        pendingValues.set(key, value);
      }
    },
    flush: () => Promise.all([...pendingValues].map(writeValue)),
  };
};
