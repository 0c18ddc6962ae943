import {
  type FC,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';
import type { CameraPreviewProps } from '../../../src/services/Camera';
import { encodeUploadImage } from '../services/blobFiles';
import { closeWebcam, openWebcam } from './webcam';

const WebcamPreview: FC<CameraPreviewProps> = ({ ref, onReady, onError }) => {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useImperativeHandle(ref, () => ({
    captureFrame() {
      const video = videoRef.current!;
      return encodeUploadImage(video, video.videoWidth, video.videoHeight);
    },
  }));

  useEffect(() => {
    const video = videoRef.current!;
    const pendingStream = openWebcam();
    pendingStream.then(
      stream => {
        video.srcObject = stream;
      },
      error => reportError(error),
    );
    return () => {
      pendingStream.then(closeWebcam, () => undefined);
    };
  }, []);

  return (
    <video
      ref={videoRef}
      className="camera-preview"
      aria-hidden
      autoPlay
      muted
      playsInline
      onLoadedData={() => onReady({ hasTorch: true })}
    />
  );
};

export default WebcamPreview;
