import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

function getDeadlineMs(durationSeconds) {
  return Date.now() + durationSeconds * millisecondsInSecond;
}

/** Counts toward a wall-clock deadline, because timers stop while the app is in the background. */
export function useCountdown(initialSeconds) {
  const [deadlineMs, setDeadlineMs] = useState(() => getDeadlineMs(initialSeconds));
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => {
      const remainingMs = Math.max(deadlineMs - Date.now(), 0);
      setRemainingSeconds(Math.ceil(remainingMs / millisecondsInSecond));
    }, millisecondsInSecond);
    return () => clearInterval(timer);
  }, [deadlineMs, isRunning]);

  function startCountdown(durationSeconds) {
    setDeadlineMs(getDeadlineMs(durationSeconds));
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, startCountdown };
}
