import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../components/states/Banner';
import StaleDataBanner, {
  type QueryStatus,
} from '../../components/states/StaleDataBanner';
import { isWriteToItem } from '../../domain/vaultWrites';
import { useOutboxEntries } from '../../hooks/useOutboxEntries';
import { toApiFailure } from '../../services/ApiFailure';
import { vaultApi } from '../../store/vaultApi';

interface ItemStatusBannerProps {
  itemId: string;
  query: QueryStatus;
}

/** Says why an item's figures may not be current. */
const ItemStatusBanner: FC<ItemStatusBannerProps> = ({ itemId, query }) => {
  const { t } = useTranslation();
  const pendingCount = useOutboxEntries().filter(
    ({ write, refusal }) => !refusal && isWriteToItem(write, itemId),
  ).length;
  // Until its own query succeeds, the item comes from a list that was fetched with the summary.
  const summaryState = vaultApi.endpoints.getVaultSummary.useQueryState();
  const { fulfilledTimeStamp = summaryState.fulfilledTimeStamp } = query;

  if (query.error && toApiFailure(query.error).code === 'not_found') {
    return (
      <Banner
        tone="warning"
        message={t('errors.not_found')}
        style={styles.banner}
      />
    );
  }
  if (pendingCount > 0) {
    return (
      <Banner
        tone="info"
        icon="cloud-upload-outline"
        message={t('outbox.pendingCount', { count: pendingCount })}
        style={styles.banner}
      />
    );
  }
  return <StaleDataBanner queries={[{ ...query, fulfilledTimeStamp }]} />;
};

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
});

export default ItemStatusBanner;
