import mitt from 'mitt';

/** Returns `emit`, and an `addListener` with the signature of an Expo module's. */
export const createModuleEmitter = () => {
  const emitter = mitt();
  return {
    emit: emitter.emit,
    addListener: (name, listener) => {
      emitter.on(name, listener);
      return {remove: () => emitter.off(name, listener)};
    },
    removeAllListeners: () => emitter.all.clear(),
  };
};
