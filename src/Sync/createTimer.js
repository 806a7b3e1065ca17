/** A timer that calls `callback` once. Starting it again replaces the previous delay. */
export const createTimer = callback => {
  let timeoutId;
  return {
    start: delayMs => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(callback, delayMs);
    },
    cancel: () => clearTimeout(timeoutId),
  };
};
