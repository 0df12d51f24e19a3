import { useRef, useState } from 'react';
import { isInvalidCodeError, useScanMutation } from '../../api/services/scan';
import { usePlatform } from '../../platform/PlatformContext';

/** A camera misses a code for a second or two while it refocuses. */
const OUT_OF_VIEW_TIMEOUT_MS = 3000;

/**
 * Sends one request each time a code comes into view. `scan` is the mutation of the latest code.
 * Pass every camera frame to `handleCode`, also while a result is shown.
 */
const useCodeScanning = () => {
  const { haptics } = usePlatform();
  const scan = useScanMutation();
  // Frames arrive faster than React renders, so none of this is state.
  const [lastSeenTimesByCode] = useState(() => new Map());
  const currentScanRef = useRef(null);

  const removeCodesOutOfView = now =>
    lastSeenTimesByCode.forEach((lastSeenTime, code) => {
      if (now - lastSeenTime > OUT_OF_VIEW_TIMEOUT_MS) {
        lastSeenTimesByCode.delete(code);
      }
    });

  const submitCode = async code => {
    currentScanRef.current = { code, isPending: true };
    const feedbackType = await scan.mutateAsync(code).then(
      () => 'success',
      () => 'error',
    );
    currentScanRef.current = { code, isPending: false };
    haptics.trigger(feedbackType);
  };

  const handleCode = code => {
    const now = Date.now();
    removeCodesOutOfView(now);
    const currentScan = currentScanRef.current;
    if (lastSeenTimesByCode.has(code) || code === currentScan?.code) {
      lastSeenTimesByCode.set(code, now);
    } else if (!currentScan?.isPending) {
      lastSeenTimesByCode.set(code, now);
      submitCode(code);
    }
  };

  const clearResult = () => {
    if (currentScanRef.current?.isPending) {
      return;
    }
    // A code that got no answer is sent again, even if it never left the view.
    if (scan.isError && !isInvalidCodeError(scan.error)) {
      lastSeenTimesByCode.delete(scan.variables);
    }
    currentScanRef.current = null;
    scan.reset();
  };

  return { scan, handleCode, clearResult };
};

export default useCodeScanning;
