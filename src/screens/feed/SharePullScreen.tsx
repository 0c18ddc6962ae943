import { skipToken } from '@reduxjs/toolkit/query';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Screen from '../../components/Screen';
import QueryPlaceholder from '../../components/states/QueryPlaceholder';
import VaultItemPicker from '../../components/vault/VaultItemPicker';
import { useAppSelector } from '../../store/hooks';
import { selectListedItem, useGetVaultItemQuery } from '../../store/vaultApi';
import type { StackScreenProps } from '../../types/routes';
import type { VaultItem } from '../../types/vault';
import SharePullForm from './SharePullForm';

const SharePullScreen: FC<StackScreenProps<'SharePull'>> = ({ route }) => {
  const { t } = useTranslation();
  const itemId = route.params?.itemId;
  const itemQuery = useGetVaultItemQuery(itemId ?? skipToken);
  const listedItem = useAppSelector(state =>
    itemId ? selectListedItem(state, itemId) : undefined,
  );
  const [pickedItem, setPickedItem] = useState<VaultItem>();
  const item = itemQuery.currentData ?? listedItem ?? pickedItem;

  if (item) {
    return <SharePullForm key={item.id} item={item} />;
  }
  if (itemId) {
    return (
      <Screen title={t('feed.share.title')}>
        <QueryPlaceholder query={itemQuery} />
      </Screen>
    );
  }
  return (
    <Screen title={t('feed.share.title')}>
      <VaultItemPicker
        header={
          <AppText color="textSecondary">{t('feed.share.pickItem')}</AppText>
        }
        onSelect={setPickedItem}
      />
    </Screen>
  );
};

export default SharePullScreen;
