import { useEffect, useState } from 'react';

import { getLocalTime } from '../localTime';

const UPDATE_INTERVAL_MS = 500;

/** Returns the local time, often enough for a display of seconds not to skip one. */
export function useLocalTime(): number {
  const [time, setTime] = useState(getLocalTime);
  useEffect(() => {
    const timer = setInterval(() => setTime(getLocalTime()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return time;
}
