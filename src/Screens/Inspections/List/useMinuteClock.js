import { useEffect, useState } from 'react';

const MINUTE_MS = 60_000;

/** Re-renders the caller every minute, so that times such as "5 min ago" stay current. */
const useMinuteClock = () => {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  return now;
};

export default useMinuteClock;
