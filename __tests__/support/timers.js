import { setTimeout as sleep } from 'node:timers/promises';
import { closeAfterTest } from './closeAfterTest';

const POLL_INTERVAL_MS = 20;
const MAX_POLL_COUNT = 1500;

/** Fakes only timeouts and the clock, for the current test, so that requests still complete. */
export const installFakeTimers = options => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
    ...options,
  });
  closeAfterTest({ close: () => jest.useRealTimers() });
};

/** Polls with Node's own timer, which `installFakeTimers` leaves running. */
export const waitUntil = async isSatisfied => {
  for (let attempt = 0; !(await isSatisfied()); attempt += 1) {
    if (attempt === MAX_POLL_COUNT) {
      throw new Error(`Timed out waiting for ${isSatisfied}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
};
