import { useEffect, useState } from "react";

const TICK_INTERVAL_MS = 250;

function countSecondsUntil(endTimeMs) {
  return Math.max(0, Math.ceil((endTimeMs - Date.now()) / 1000));
}

/** Returns the whole seconds left until endTimeMs. It reads the clock, so it survives a pause. */
export function useCountdown(endTimeMs) {
  const [remainingSeconds, setRemainingSeconds] = useState(() => countSecondsUntil(endTimeMs));

  useEffect(() => {
    const timer = setInterval(
      () => setRemainingSeconds(countSecondsUntil(endTimeMs)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [endTimeMs]);

  return remainingSeconds;
}
