import mitt from 'mitt';

/** An observable object of values, kept under `storageKey` if a localStorage-like `storage` is given. */
export const createObservableState = (
  initialValues,
  {storage, storageKey} = {},
) => {
  const emitter = mitt();
  let values = {
    ...initialValues,
    ...JSON.parse(storage?.getItem(storageKey) ?? '{}'),
  };

  const subscribe = listener => {
    emitter.on('change', listener);
    return () => emitter.off('change', listener);
  };

  return {
    subscribe,
    getValues: () => values,
    setValues: changes => {
      const previous = values;
      values = {...values, ...changes};
      storage?.setItem(storageKey, JSON.stringify(values));
      emitter.emit('change', {next: values, previous});
    },
    /** Calls `listener(value, previousValue)` whenever the value of `key` changes. */
    watchValue: (key, listener) =>
      subscribe(
        ({next, previous}) =>
          next[key] !== previous[key] && listener(next[key], previous[key]),
      ),
  };
};
