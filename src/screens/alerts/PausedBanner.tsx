import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/states/Banner';
import { useStackNavigation } from '../../hooks/useStackNavigation';

const PausedBanner: FC = () => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Banner
      tone="warning"
      icon="pause-circle-outline"
      message={t('alerts.lapse.message')}
      action={{
        label: t('alerts.lapse.renew'),
        onPress: () => navigation.navigate('Paywall', { reason: 'alerts' }),
      }}
    />
  );
};

export default PausedBanner;
