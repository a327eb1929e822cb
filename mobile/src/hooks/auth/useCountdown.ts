import { SECOND_MS } from '@cortile/domain/common';
import { useEffect, useState } from 'react';

/** Derives from a deadline, because timers pause while the user is in their mail app. */
export function useCountdown() {
  const [{ deadline, now }, setTimes] = useState({ deadline: 0, now: 0 });
  useEffect(() => {
    if (now >= deadline) return undefined;
    const timeout = setTimeout(() => setTimes({ deadline, now: Date.now() }), SECOND_MS);
    return () => clearTimeout(timeout);
  }, [deadline, now]);

  return {
    remainingSeconds: Math.max(0, Math.ceil((deadline - now) / SECOND_MS)),
    startCountdown: (durationMs: number) => {
      const startedAt = Date.now();
      setTimes({ deadline: startedAt + durationMs, now: startedAt });
    },
  };
}
