import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useStaleReason } from '../../hooks/useStaleReason';
import Banner from './Banner';

/** The fields of an RTK Query hook result that tell whether its data is current. */
export interface QueryStatus {
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch(): unknown;
}

interface StaleDataBannerProps {
  queries: QueryStatus[];
  /** True inside a screen's content. By default the banner spans the screen. */
  isInset?: boolean;
}

/** Says when a screen's cached data was fetched, while it cannot be refreshed. */
const StaleDataBanner: FC<StaleDataBannerProps> = ({ queries, isInset }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const reason = useStaleReason(queries);
  const fetchTimes = queries.flatMap(query => query.fulfilledTimeStamp ?? []);
  if (!reason || fetchTimes.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={t(`common.stale.${reason}`)}
      message={t('common.stale.lastUpdated', {
        time: formatter.formatDateTime(Math.min(...fetchTimes)),
      })}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        onPress: () => queries.forEach(query => query.refetch()),
      }}
      style={!isInset && styles.banner}
    />
  );
};

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
});

export default StaleDataBanner;
