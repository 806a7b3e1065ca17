import { useState } from 'react';

/** Returns `[runAction, isPending]` for the asynchronous function `action`. */
const usePendingAction = action => {
  const [isPending, setIsPending] = useState(false);

  const runAction = async () => {
    setIsPending(true);
    try {
      await action();
    } finally {
      setIsPending(false);
    }
  };

  return [runAction, isPending];
};

export default usePendingAction;
