import { type FC, useEffect, useImperativeHandle, useRef } from 'react';
import type { CameraPreviewProps } from '../../../src/services/Camera';
import { encodeUploadImage } from '../services/blobFiles';
import { isSampleUrl } from './cameraSource';
import { trackGuide } from './guideTracking';

interface StillPreviewProps extends CameraPreviewProps {
  imageUrl: string;
}

const StillPreview: FC<StillPreviewProps> = ({
  ref,
  imageUrl,
  onReady,
  onError,
}) => {
  const imageRef = useRef<HTMLImageElement>(null);
  const isSample = isSampleUrl(imageUrl);

  useEffect(
    () => (isSample ? trackGuide(imageRef.current!) : undefined),
    [isSample, imageUrl],
  );

  useImperativeHandle(ref, () => ({
    async captureFrame() {
      const image = imageRef.current!;
      await image.decode();
      return encodeUploadImage(image, image.naturalWidth, image.naturalHeight);
    },
  }));

  return (
    <img
      // A new element for each image keeps a capture in progress on its own image.
      key={imageUrl}
      ref={imageRef}
      className={isSample ? 'camera-sample' : 'camera-preview'}
      alt=""
      src={imageUrl}
      onLoad={() => onReady({ hasTorch: true })}
      onError={() => onError(new Error(`Cannot load imageUrl "${imageUrl}".`))}
    />
  );
};

export default StillPreview;
