import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import CameraNotice from './CameraNotice';

const LimitNotice: FC = () => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <CameraNotice
      icon="timer-sand-complete"
      title={t('scan.limit.title')}
      message={t('scan.limit.message')}
    >
      <Button
        label={t('scan.limit.action')}
        onPress={() => navigation.navigate('Paywall', { reason: 'scans' })}
      />
    </CameraNotice>
  );
};

export default LimitNotice;
