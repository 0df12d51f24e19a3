import { useEffect } from 'react';
import { View } from 'react-native';
import { createListenerSet } from './listeners';
import { createFakePermission } from './permission';

/** Returns the CodeScanner as `service`, and `reportCode`, which acts as one camera frame. */
export const createFakeCodeScanner = store => {
  const codeListeners = createListenerSet();

  const ScannerView = ({ isActive, onCode, onError, style }) => {
    useEffect(() => {
      if (!store.getState().hasCamera) {
        onError(new Error('The simulated device has no camera.'));
      }
    }, [onError]);
    useEffect(
      () => (isActive ? codeListeners.subscribe(onCode) : undefined),
      [isActive, onCode],
    );
    useEffect(() => {
      store.setState({ isCameraActive: isActive });
      return () => {
        store.setState({ isCameraActive: false });
      };
    }, [isActive]);

    return <View style={style} />;
  };

  return {
    service: {
      ...createFakePermission(store, 'cameraPermission'),
      ScannerView,
    },
    reportCode: codeListeners.emit,
  };
};
