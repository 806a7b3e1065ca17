/* global performance */
import { createTimer } from './createTimer';

const COOLDOWN_FACTOR = 2;
const MAX_COOLDOWN_MS = 30000;

/**
 * Calls `requestRun` for the changes that the site announces, but only after a cooldown that grows
 * with the duration of the last run. A busy site therefore gets fewer requests from idle phones.
 */
export const createChangeThrottle = requestRun => {
  const timer = createTimer(requestRun);
  let hasChange = false;
  let runStartTime = null;
  let cooldownEndTime = 0;

  const scheduleRun = () => {
    if (hasChange && runStartTime === null) {
      timer.start(Math.max(0, cooldownEndTime - performance.now()));
    }
  };
  const cancel = () => {
    hasChange = false;
    timer.cancel();
  };

  return {
    cancel,
    notifyChange: () => {
      hasChange = true;
      scheduleRun();
    },
    notifyRunStart: () => {
      cancel();
      runStartTime = performance.now();
    },
    notifyRunEnd: () => {
      const now = performance.now();
      const cooldownMs = (now - runStartTime) * COOLDOWN_FACTOR;
      cooldownEndTime = now + Math.min(cooldownMs, MAX_COOLDOWN_MS);
      runStartTime = null;
      scheduleRun();
    },
  };
};
