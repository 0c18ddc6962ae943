import { type FC, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import RowGroup from '../../components/RowGroup';
import Banner from '../../components/states/Banner';
import StaleDataBanner from '../../components/states/StaleDataBanner';
import VaultItemRow from '../../components/vault/VaultItemRow';
import { queryItems } from '../../domain/vaultListQuery';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useVaultCopy } from '../../hooks/useVaultCopy';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/rootReducer';
import { useListVaultItemsInfiniteQuery } from '../../store/vaultApi';
import type { CardPrices } from '../../types/prices';
import type { VaultItem } from '../../types/vault';

interface OwnedCopiesProps {
  card: CardPrices;
}

const OwnedCopies: FC<OwnedCopiesProps> = ({ card: { entry, printings } }) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useListVaultItemsInfiniteQuery({ refId: entry.refId });
  const hasFailed = query.isError && !query.currentData;
  const copy = useVaultCopy(hasFailed);
  // Offline, the screen's own banner says that its figures are not current.
  const hasFailedOnline = useAppSelector(selectIsOnline) && hasFailed;
  const refIds = [entry, ...printings].map(printing => printing.refId);
  const items =
    query.currentData?.pages.flatMap(page => page.items) ??
    queryItems(
      copy.items?.filter(item => refIds.includes(item.refId)) ?? [],
      {},
    );
  const isCopyComplete =
    copy.download !== null && copy.download.partialCounts.owned === undefined;

  const handleItemPress = useCallback(
    (item: VaultItem) => navigation.navigate('EditItem', { itemId: item.id }),
    [navigation],
  );

  if (
    items.length === 0 &&
    (hasFailedOnline || (hasFailed && !isCopyComplete))
  ) {
    return (
      <Banner
        tone="warning"
        message={t('card.copiesFailed')}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      {hasFailedOnline && (
        <StaleDataBanner
          isInset
          queries={[{ ...query, fulfilledTimeStamp: copy.download?.startTime }]}
        />
      )}
      <RowGroup title={t('card.copies')}>
        {items.map(item => (
          <VaultItemRow key={item.id} item={item} onPress={handleItemPress} />
        ))}
        {query.hasNextPage && (
          <Button
            variant="text"
            label={t('card.showMore')}
            isLoading={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        )}
      </RowGroup>
    </>
  );
};

export default OwnedCopies;
