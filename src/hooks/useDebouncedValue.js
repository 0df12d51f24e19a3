import { useState } from 'react';
import useTimeout from './useTimeout';

/** Returns `value` once it has not changed for `delayMs`, and the previous result until then. */
const useDebouncedValue = (value, delayMs) => {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useTimeout(
    () => setDebouncedValue(value),
    value === debouncedValue ? null : delayMs,
    value,
  );
  return debouncedValue;
};

export default useDebouncedValue;
