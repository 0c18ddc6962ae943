import {
  type FC,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { CameraPreviewProps } from '../services/Camera';
import { captureFrame } from './captureFrame';

// The device is undefined both while the device list loads and if there is no back camera.
const DEVICE_DISCOVERY_TIMEOUT_MS = 5000;

const NativeCameraPreview: FC<CameraPreviewProps> = ({
  ref,
  isActive,
  isTorchOn,
  onReady,
  onError,
}) => {
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });
  const [isRunning, setIsRunning] = useState(false);
  const reportMissingDevice = useEffectEvent(() =>
    onError(new Error('No camera device has position "back".')),
  );

  useImperativeHandle(
    ref,
    () => ({ captureFrame: () => captureFrame(photoOutput) }),
    [photoOutput],
  );

  useEffect(() => {
    const timer = device
      ? undefined
      : setTimeout(() => reportMissingDevice(), DEVICE_DISCOVERY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [device]);

  if (!device) {
    return null;
  }

  const handleStarted = (): void => {
    setIsRunning(true);
    onReady({ hasTorch: device.hasTorch });
  };

  // CameraX rejects any torch mode, even "off", without a flash unit or a running session.
  const canSetTorch = device.hasTorch && isActive && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      // A phone held flat over a table has no meaningful device orientation.
      orientationSource="interface"
      resizeMode="cover"
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
};

export default NativeCameraPreview;
