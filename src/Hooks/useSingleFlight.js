import { useCallback, useRef } from 'react';

/** Wraps `action` so that calls are ignored while the promise of an earlier call is pending. */
const useSingleFlight = action => {
  const isPendingRef = useRef(false);

  return useCallback(
    (...args) => {
      if (isPendingRef.current) {
        return undefined;
      }
      const result = action(...args);
      if (!result?.then) {
        return result;
      }
      isPendingRef.current = true;
      return Promise.resolve(result).finally(() => {
        isPendingRef.current = false;
      });
    },
    [action],
  );
};

export default useSingleFlight;
