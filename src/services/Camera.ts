import type { ComponentType, Ref } from 'react';
import type { LocalFile } from './Files';
import type { PermissionStatus } from './PermissionStatus';

/** The longer side, in pixels, of a frame or picked photo before upload. */
export const MAX_UPLOAD_DIMENSION = 1600;

export interface CameraHandle {
  /** Resolves to an upright JPEG that fits MAX_UPLOAD_DIMENSION. */
  captureFrame(): Promise<LocalFile>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  /** The camera is released while this is false. */
  isActive: boolean;
  isTorchOn: boolean;
  onReady(capabilities: { hasTorch: boolean }): void;
  onError(error: Error): void;
}

export interface Camera {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}
