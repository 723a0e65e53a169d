import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useSession } from '../contexts/SessionContext';

interface Countdown {
  remainingSeconds: number;
  restart(): void;
}

/** Reads the clock on each tick, because timers stop while the app is in the background. */
export function useCountdown(durationSeconds: number): Countdown {
  const { getDeviceTimeMs } = useSession().dependencies.clock;
  const [startTimeMs, setStartTimeMs] = useState(getDeviceTimeMs);
  const [tickTimeMs, setTickTimeMs] = useState(startTimeMs);

  useEffect(() => {
    const timer = setInterval(() => setTickTimeMs(getDeviceTimeMs()), millisecondsInSecond);
    return () => clearInterval(timer);
  }, [getDeviceTimeMs]);

  const elapsedSeconds = Math.round(Math.abs(tickTimeMs - startTimeMs) / millisecondsInSecond);
  return {
    remainingSeconds: Math.max(0, durationSeconds - elapsedSeconds),
    restart: () => setStartTimeMs(tickTimeMs),
  };
}
