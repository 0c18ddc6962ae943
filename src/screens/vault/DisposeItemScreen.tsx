import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import QueryView from '../../components/states/QueryView';
import type { StackScreenProps } from '../../types/routes';
import DisposeItemForm from './DisposeItemForm';
import { useVaultItem } from './useVaultItem';

/** Sells or opens all or part of an item. */
const DisposeItemScreen: FC<StackScreenProps<'DisposeItem'>> = ({ route }) => {
  const { t } = useTranslation();
  const { itemId, type } = route.params;
  const { query, item } = useVaultItem(itemId);
  if (item) {
    return <DisposeItemForm initialItem={item} type={type} />;
  }
  return (
    <Screen title={t(`item.${type}.title`)}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
};

export default DisposeItemScreen;
