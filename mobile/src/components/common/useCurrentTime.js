import { useEffect, useState } from 'react';

/** The current time in milliseconds, which re-renders the caller every `intervalMs`. */
export function useCurrentTime(intervalMs) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
