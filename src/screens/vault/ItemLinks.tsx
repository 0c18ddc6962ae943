import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { getItemSelection } from '../../domain/itemSelection';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { VaultItem } from '../../types/vault';

interface ItemLinksProps {
  item: VaultItem;
}

const ItemLinks: FC<ItemLinksProps> = ({ item }) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="chart-line"
        title={t(`item.view.${item.refType}`)}
        onPress={() => navigation.push('CardDetail', getItemSelection(item))}
      />
      {item.state === 'owned' && (
        <ListRow
          icon="bell-plus-outline"
          title={t('alerts.setRule')}
          onPress={() =>
            navigation.navigate('AlertRule', {
              ...getItemSelection(item),
              itemId: item.id,
            })
          }
        />
      )}
      {item.state === 'owned' && (
        <ListRow
          icon="share-variant-outline"
          title={t('item.sharePull')}
          onPress={() => navigation.navigate('SharePull', { itemId: item.id })}
        />
      )}
    </RowGroup>
  );
};

export default ItemLinks;
