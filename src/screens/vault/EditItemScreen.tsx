import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import QueryView from '../../components/states/QueryView';
import type { StackScreenProps } from '../../types/routes';
import EditItemForm from './EditItemForm';
import ItemLinks from './ItemLinks';
import ItemOverview from './ItemOverview';
import ItemStatusBanner from './ItemStatusBanner';
import { useVaultItem } from './useVaultItem';

const EditItemScreen: FC<StackScreenProps<'EditItem'>> = ({ route }) => {
  const { t } = useTranslation();
  const { query, savedItem, item } = useVaultItem(route.params.itemId);
  if (!savedItem || !item) {
    return (
      <Screen title={t('common.tabs.Vault')}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <EditItemForm
      key={item.id}
      item={item}
      banner={<ItemStatusBanner itemId={item.id} query={query} />}
    >
      <ItemOverview item={savedItem} />
      <ItemLinks item={item} />
    </EditItemForm>
  );
};

export default EditItemScreen;
