import { useEffect, useState } from 'react';
import { usePlatform } from '../Context/PlatformContext';
import openStore from '../Store/openStore';

/** Keeps the store open while the component is mounted. `store` and `error` are both undefined while it opens. */
const useOpenStore = () => {
  const platform = usePlatform();
  const [attemptCount, setAttemptCount] = useState(1);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    let isMounted = true;
    const opening = openStore(platform).catch(error => ({ error }));
    opening.then(newOutcome => isMounted && setOutcome(newOutcome));

    return () => {
      isMounted = false;
      opening.then(({ close }) => close?.());
    };
  }, [platform, attemptCount]);

  const retry = () => {
    setOutcome({});
    setAttemptCount(attemptCount + 1);
  };

  return { store: outcome.store, error: outcome.error, retry };
};

export default useOpenStore;
