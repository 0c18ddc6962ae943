import type { FC } from 'react';
import { showNextSample, showWebcam } from '../camera/cameraSource';

const CameraSources: FC = () => (
  <section>
    <h2>Camera on the Scan tab</h2>
    <button onClick={showNextSample}>Next sample card</button>
    <button onClick={showWebcam}>Webcam</button>
  </section>
);

export default CameraSources;
