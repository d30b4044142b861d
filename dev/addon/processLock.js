import fs from 'node:fs';

const RETRY_INTERVAL_MS = 200;

const sleepSync = durationMs =>
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, durationMs);

// A symlink is created atomically together with its content, which is the owner's PID.
const tryAcquireLock = lockPath => {
  try {
    fs.symlinkSync(String(process.pid), lockPath);
    return true;
  } catch (error) {
    if (error.code !== 'EEXIST') {
      throw error;
    }
    return false;
  }
};

const hasOwnerExited = lockPath => {
  try {
    process.kill(Number(fs.readlinkSync(lockPath)), 0);
    return false;
  } catch (error) {
    return error.code === 'ESRCH';
  }
};

/** Runs `action` while no other process holds `lockPath`. Blocks until then. */
export const runWithProcessLock = (lockPath, action) => {
  while (!tryAcquireLock(lockPath)) {
    if (hasOwnerExited(lockPath)) {
      fs.rmSync(lockPath, {force: true});
    }
    sleepSync(RETRY_INTERVAL_MS);
  }
  try {
    return action();
  } finally {
    fs.rmSync(lockPath, {force: true});
  }
};
