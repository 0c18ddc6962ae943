import type { FC } from 'react';
import { browserFiles } from '../services/browserFiles';
import {
  getNextSampleUrl,
  isSampleUrl,
  setImageUrl,
  showNextSample,
  showWebcam,
} from './cameraSource';

async function showPhotoFile(): Promise<void> {
  const photo = await browserFiles.pickPhoto();
  if (photo) {
    setImageUrl(photo.uri);
  }
}

interface SourceToolbarProps {
  imageUrl: string | null;
}

/** Chooses what the browser's camera shows. */
const SourceToolbar: FC<SourceToolbarProps> = ({ imageUrl }) => (
  <div className="camera-toolbar" role="group" aria-label="Dev camera source">
    <button onClick={showNextSample}>
      {isSampleUrl(imageUrl) ? 'Next card' : 'Sample card'}
    </button>
    <button onClick={showPhotoFile}>File</button>
    {imageUrl && <button onClick={showWebcam}>Webcam</button>}
    {/* Loaded ahead, so that the next card appears at once. */}
    {isSampleUrl(imageUrl) && <img hidden alt="" src={getNextSampleUrl()} />}
  </div>
);

export default SourceToolbar;
