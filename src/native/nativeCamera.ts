import {
  type PermissionStatus as CameraPermissionStatus,
  VisionCamera,
} from 'react-native-vision-camera';
import type { Camera } from '../services/Camera';
import type { PermissionStatus } from '../services/PermissionStatus';
import NativeCameraPreview from './NativeCameraPreview';

const PERMISSION_STATUSES: Record<CameraPermissionStatus, PermissionStatus> = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

export const nativeCamera: Camera = {
  getPermission: async () =>
    PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
  Preview: NativeCameraPreview,
};
