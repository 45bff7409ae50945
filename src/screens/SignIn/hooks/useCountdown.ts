import { useEffect, useState } from "react";

/** Counts down by the clock, so that time spent in another app counts too. */
export function useCountdown(durationSeconds: number) {
  const [now, setNow] = useState(Date.now);
  const [startedAt, setStartedAt] = useState(now);
  const remainingSeconds = Math.max(0, durationSeconds - Math.floor((now - startedAt) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const intervalId = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, [isRunning]);

  function restart() {
    const restartedAt = Date.now();
    setStartedAt(restartedAt);
    setNow(restartedAt);
  }

  return { remainingSeconds, restart };
}
