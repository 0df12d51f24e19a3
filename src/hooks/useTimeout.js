import { useEffect, useEffectEvent } from 'react';

/** Calls `callback` after `delayMs`, unless that is null. A new `restartKey` restarts the delay. */
const useTimeout = (callback, delayMs, restartKey) => {
  const handleTimeout = useEffectEvent(() => callback());

  useEffect(() => {
    if (delayMs === null) {
      return undefined;
    }
    const timeoutId = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs, restartKey]);
};

export default useTimeout;
