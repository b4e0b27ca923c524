import { useEffect, useState } from 'react';

const FLAG_DURATION_MS = 3_000;

/** A flag that clears itself 3 s after it was last raised, for a short hint. */
export function useTransientFlag(): [isRaised: boolean, raiseFlag: () => void] {
  const [raiseCount, setRaiseCount] = useState(0);
  useEffect(() => {
    if (raiseCount === 0) return;
    const timeout = setTimeout(() => setRaiseCount(0), FLAG_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [raiseCount]);
  return [raiseCount > 0, () => setRaiseCount((count) => count + 1)];
}
