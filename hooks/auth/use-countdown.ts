import { useEffect, useState } from 'react';

/** Returns the whole seconds left until `deadlineMs`, and 0 after it. */
export function useCountdown(deadlineMs: number): number {
  const [nowMs, setNowMs] = useState(() => Date.now());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 500);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, Math.round((deadlineMs - nowMs) / 1000));
}
