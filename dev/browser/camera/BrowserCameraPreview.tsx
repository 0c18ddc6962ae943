import { type FC, useSyncExternalStore } from 'react';
import type { CameraPreviewProps } from '../../../src/services/Camera';
import { getImageUrl, subscribeToSource } from './cameraSource';
import SourceToolbar from './SourceToolbar';
import StillPreview from './StillPreview';
import WebcamPreview from './WebcamPreview';
import './camera.css';

const BrowserCameraPreview: FC<CameraPreviewProps> = props => {
  const imageUrl = useSyncExternalStore(subscribeToSource, getImageUrl);
  if (!props.isActive) {
    return null;
  }
  return (
    <div className="camera" data-torch={props.isTorchOn}>
      {imageUrl ? (
        <StillPreview {...props} imageUrl={imageUrl} />
      ) : (
        <WebcamPreview {...props} />
      )}
      <SourceToolbar imageUrl={imageUrl} />
    </div>
  );
};

export default BrowserCameraPreview;
