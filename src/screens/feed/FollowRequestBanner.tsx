import { skipToken } from '@reduxjs/toolkit/query';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../components/states/Banner';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useGetAccountQuery } from '../../store/accountApi';
import { REFETCH_ON_MOUNT, useGetProfileQuery } from '../../store/socialApi';
import { SPACING } from '../../theme';

const FollowRequestBanner: FC = () => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { data: account } = useGetAccountQuery();
  const { data: profile } = useGetProfileQuery(
    account?.handle ?? skipToken,
    REFETCH_ON_MOUNT,
  );
  if (!profile?.followRequestCount) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon="account-clock-outline"
      message={t('feed.requests', { count: profile.followRequestCount })}
      action={{
        label: t('feed.reviewRequests'),
        onPress: () =>
          navigation.navigate('CollectorList', { listName: 'follow-requests' }),
      }}
      style={styles.banner}
    />
  );
};

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.lg },
});

export default FollowRequestBanner;
