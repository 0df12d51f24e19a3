import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import useAppState from '../../hooks/useAppState';
import { usePlatform } from '../../platform/PlatformContext';

/** Keeps the display awake and at full brightness while the calling screen is in the foreground. */
const useScannableDisplay = () => {
  const { brightness, keepAwake } = usePlatform();
  const isFocused = useIsFocused();
  const isInForeground = useAppState() === 'active' && isFocused;

  useEffect(() => {
    if (!isInForeground) {
      return undefined;
    }
    brightness.maximize();
    keepAwake.activate();
    return () => {
      brightness.restore();
      keepAwake.deactivate();
    };
  }, [isInForeground, brightness, keepAwake]);
};

export default useScannableDisplay;
