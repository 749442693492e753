import { second } from '@finlit/shared/time/units';
import { useEffect, useState } from 'react';

/** The time, fresh enough for a countdown in minutes. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 20 * second);
    return () => clearInterval(timer);
  }, []);
  return now;
}
