import { useEffect, useState } from 'react';

/** Returns true once the component has been mounted for `durationMs`. */
const useHasElapsed = durationMs => {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setHasElapsed(true), durationMs);
    return () => clearTimeout(timeoutId);
  }, [durationMs]);

  return hasElapsed;
};

export default useHasElapsed;
