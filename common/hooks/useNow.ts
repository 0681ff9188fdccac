import { useEffect, useState } from 'react';
import { getServerTime } from '../api/serverClock';

const TICK_INTERVAL_MS = 30_000;

/** The server's time. The component renders again every 30 seconds. */
export function useNow(): Date {
  const [, setTickCount] = useState(0);
  useEffect(() => {
    const interval = setInterval(() => setTickCount((tickCount) => tickCount + 1), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return getServerTime();
}
