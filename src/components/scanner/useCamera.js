import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import useAppState from '../../hooks/useAppState';
import usePermission from '../../hooks/usePermission';
import useTimeout from '../../hooks/useTimeout';

/** Nobody attends a kiosk, so it recovers by itself when another app releases the camera. */
const RESTART_DELAY_MS = 30000;

/** Asks for the camera. `status` is a PermissionStatus, 'failed', or undefined until it is known. */
const useCamera = () => {
  const { status, requestPermission } = usePermission('codeScanner');
  const [hasFailed, setHasFailed] = useState(false);
  const isFocused = useIsFocused();
  const isInForeground = useAppState() === 'active';
  const restart = () => setHasFailed(false);

  // Android reports 'undetermined' again after a first refusal, which must not repeat the prompt.
  const hasPromptedRef = useRef(false);
  const showPrompt = useEffectEvent(() => requestPermission());
  useEffect(() => {
    if (status === 'undetermined' && !hasPromptedRef.current) {
      hasPromptedRef.current = true;
      showPrompt();
    }
  }, [status]);

  useTimeout(restart, hasFailed ? RESTART_DELAY_MS : null);

  return {
    status: status === 'granted' && hasFailed ? 'failed' : status,
    isActive: isFocused && isInForeground,
    requestPermission,
    reportFailure: () => setHasFailed(true),
    restart,
  };
};

export default useCamera;
