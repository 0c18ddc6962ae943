import { useFocusEffect } from '@react-navigation/native';
import { type FC, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import Banner from '../../components/states/Banner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import type { PermissionStatus } from '../../services/PermissionStatus';

interface PermissionBannerProps {
  hasRules: boolean;
}

const PermissionBanner: FC<PermissionBannerProps> = ({ hasRules }) => {
  const { t } = useTranslation();
  const { push, device } = useServices();
  const [permission, setPermission] = useState<PermissionStatus>();
  const requestPermission = useAsyncAction(async () =>
    setPermission(await push.requestPermission()),
  );
  const openSettings = useAsyncAction(() => device.openSettings());

  useFocusEffect(
    useCallback(() => {
      const checkPermission = async (): Promise<void> =>
        setPermission(await push.getPermission());
      void checkPermission();
      const subscription = AppState.addEventListener('change', checkPermission);
      return () => subscription.remove();
    }, [push]),
  );

  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="bell-off-outline"
        message={t('alerts.permission.denied')}
        action={{ label: t('settings.title'), onPress: openSettings.run }}
      />
    );
  }
  // Saving a rule asks for the permission, so this is a device that the rules were not made on.
  if (permission === 'undetermined' && hasRules) {
    return (
      <Banner
        tone="info"
        icon="bell-outline"
        message={t('alerts.permission.undetermined')}
        action={{
          label: t('alerts.permission.allow'),
          onPress: requestPermission.run,
        }}
      />
    );
  }
  return null;
};

export default PermissionBanner;
