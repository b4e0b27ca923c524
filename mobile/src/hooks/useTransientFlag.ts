import { useEffect, useState } from 'react';

const FLAG_DURATION_MS = 3_000;

/** A flag that clears itself 3 s after it was last set, for a short hint. */
export function useTransientFlag(): [isSet: boolean, setFlag: () => void] {
  const [triggerCount, setTriggerCount] = useState(0);
  useEffect(() => {
    if (triggerCount === 0) return;
    const timeout = setTimeout(() => setTriggerCount(0), FLAG_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [triggerCount]);
  return [triggerCount > 0, () => setTriggerCount((count) => count + 1)];
}
