import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { Camera, VisionCamera } from 'react-native-vision-camera';
import { useQrCodeOutput } from './useQrCodeOutput';

const findCamera = async facing => {
  const factory = await VisionCamera.createDeviceFactory();
  const camera = factory.getDefaultCamera(facing) ?? factory.cameraDevices[0];
  if (!camera) {
    throw new Error('The device has no camera.');
  }
  return camera;
};

/** @param {import('../../contracts').ScannerViewProps} props */
const ScannerView = ({ isActive, facing, onCode, onError, style }) => {
  const [camera, setCamera] = useState(null);
  const qrCodeOutput = useQrCodeOutput({ onCode, onError });
  const reportError = useEffectEvent(error => onError(error));

  useEffect(() => {
    findCamera(facing).then(setCamera, error => reportError(error));
  }, [facing]);

  if (!camera) {
    return <View style={style} />;
  }
  return (
    <Camera
      device={camera}
      isActive={isActive}
      outputs={[qrCodeOutput]}
      orientationSource="interface"
      resizeMode="cover"
      // Android's default preview surface ignores a parent's rounded corners.
      implementationMode="compatible"
      onError={onError}
      style={style}
    />
  );
};

export default ScannerView;
