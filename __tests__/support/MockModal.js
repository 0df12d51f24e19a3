import { useEffect, useRef } from 'react';
import { View } from 'react-native';

/** Calls `onDismiss` after it is hidden, as iOS does. The preset's mock never calls it. */
const MockModal = ({ visible, onDismiss, ...modalProps }) => {
  const wasVisibleRef = useRef(false);

  useEffect(() => {
    if (wasVisibleRef.current && !visible) {
      onDismiss?.();
    }
    wasVisibleRef.current = visible;
  });

  return visible && <View {...modalProps} />;
};

export default MockModal;
