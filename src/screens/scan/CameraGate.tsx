import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import CameraNotice from './CameraNotice';
import { useCameraPermission } from './useCameraPermission';
import { useQueueFrame } from './useQueueFrame';
import Viewfinder from './Viewfinder';

/** Shows the viewfinder, or why the camera cannot be used. */
const CameraGate: FC = () => {
  const { t } = useTranslation();
  const { device, files } = useServices();
  const permission = useCameraPermission();
  const [cameraError, setCameraError] = useState<Error | null>(null);
  const pickPhoto = useQueueFrame(() => files.pickPhoto());
  const openSettings = useAsyncAction(() => device.openSettings());

  if (permission === 'undetermined') {
    return null;
  }
  if (permission === 'granted' && !cameraError) {
    return <Viewfinder onPickPhoto={pickPhoto.run} onError={setCameraError} />;
  }
  const cause = permission === 'denied' ? 'denied' : 'unavailable';
  return (
    <CameraNotice
      icon="camera-off-outline"
      title={t(`scan.${cause}.title`)}
      message={t(`scan.${cause}.message`)}
    >
      {cause === 'denied' ? (
        <Button label={t('scan.denied.action')} onPress={openSettings.run} />
      ) : (
        <Button
          label={t('common.retry')}
          onPress={() => setCameraError(null)}
        />
      )}
      <Button
        label={t('scan.pickPhoto')}
        variant="text"
        onPress={pickPhoto.run}
      />
    </CameraNotice>
  );
};

export default CameraGate;
