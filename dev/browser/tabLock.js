const LOCK_NAME = 'emberlark';
// After a reload, the previous page releases the lock within this time.
const RELEASE_TIMEOUT_MS = 1000;

/** Resolves once no other tab runs the app, calling `onBlocked` if that takes a while. */
export const acquireTabLock = onBlocked =>
  new Promise(resolve => {
    const timer = setTimeout(onBlocked, RELEASE_TIMEOUT_MS);
    navigator.locks.request(LOCK_NAME, () => {
      clearTimeout(timer);
      resolve();
      // Never settles, so the lock is held until the page closes.
      return new Promise(() => {});
    });
  });
