import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

/** Returns the device's time in milliseconds, and renders again every second. */
export function useCurrentTime(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
