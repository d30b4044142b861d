import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 2;
const TIMEOUT_MS = 30000;

export const waitUntil = async condition => {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadlineMs) {
      throw new Error(
        `Condition was still false after ${TIMEOUT_MS} ms: ${condition}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
};
