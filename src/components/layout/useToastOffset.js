import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { setToastOffset } from '../../store/toastStore';

/** Keeps toasts above the focused Screen's footer, tab bar and keyboard. */
const useToastOffset = ({ arePinned, frameHeight, footerHeight }, insets) => {
  const isActive = useIsFocused() && frameHeight > 0;
  const keyboardOverlap = useSafeAreaFrame().height - insets.top - frameHeight;
  const offset =
    keyboardOverlap + Math.max(arePinned ? footerHeight : 0, insets.bottom);

  useEffect(() => {
    if (isActive) {
      setToastOffset(offset);
    }
  }, [isActive, offset]);
};

export default useToastOffset;
