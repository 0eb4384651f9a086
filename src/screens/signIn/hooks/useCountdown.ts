import { useEffect, useState } from 'react';

function countSecondsUntil(endTime: number): number {
  return Math.max(0, Math.ceil((endTime - Date.now()) / 1000));
}

/** Counts against the clock, since timers pause while the user is in their mail app. */
export function useCountdown(initialSeconds = 0) {
  const [endTime, setEndTime] = useState(() => Date.now() + initialSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setRemainingSeconds(countSecondsUntil(endTime)), 1000);
    return () => clearInterval(timer);
  }, [endTime, isRunning]);

  function start(seconds: number) {
    setEndTime(Date.now() + seconds * 1000);
    setRemainingSeconds(seconds);
  }

  return { remainingSeconds, isRunning, start };
}
