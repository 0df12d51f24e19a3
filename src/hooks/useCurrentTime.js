import { useEffect, useState } from 'react';
import useAppState from './useAppState';

const UPDATE_INTERVAL_MS = 20000;

/** Returns a timestamp that updates often enough for text with a precision of one minute. */
const useCurrentTime = () => {
  const [now, setNow] = useState(Date.now);
  const appState = useAppState();

  // Timers stop in the background, so a change of `appState` also updates the time.
  useEffect(() => {
    const updateTime = () => setNow(Date.now());
    updateTime();
    const intervalId = setInterval(updateTime, UPDATE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [appState]);

  return now;
};

export default useCurrentTime;
