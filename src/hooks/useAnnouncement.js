import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useLockStore } from '../store/lockStore';

/** Has the screen reader speak `message` when it appears or changes, unless the app is locked. */
const useAnnouncement = message => {
  useEffect(() => {
    if (message && !useLockStore.getState().isLocked) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
};

export default useAnnouncement;
