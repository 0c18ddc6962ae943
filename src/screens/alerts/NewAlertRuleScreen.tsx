import { type FC, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import CatalogSearch from '../../components/search/CatalogSearch';
import VaultItemPicker from '../../components/vault/VaultItemPicker';
import { getItemSelection } from '../../domain/itemSelection';
import type { StackRoutes, StackScreenProps } from '../../types/routes';
import ListSelector from './ListSelector';
import WatchList from './WatchList';

const LIST_NAMES = ['vault', 'watches', 'search'] as const;

/** Lets the user choose the target of a rule. */
const NewAlertRuleScreen: FC<StackScreenProps<'NewAlertRule'>> = ({
  navigation,
}) => {
  const { t } = useTranslation();
  const [listName, setListName] =
    useState<(typeof LIST_NAMES)[number]>('vault');

  const handleSelect = useCallback(
    ({ refId, finish, tier, itemId }: StackRoutes['AlertRule']) =>
      navigation.replace('AlertRule', { refId, finish, tier, itemId }),
    [navigation],
  );

  return (
    <Screen title={t('alerts.chooseTarget')}>
      <ListSelector
        names={LIST_NAMES}
        value={listName}
        onChange={name => setListName(name)}
      />
      {listName === 'vault' && (
        <VaultItemPicker
          onSelect={item =>
            handleSelect({ ...getItemSelection(item), itemId: item.id })
          }
        />
      )}
      {listName === 'watches' && <WatchList onSelect={handleSelect} />}
      {listName === 'search' && (
        <CatalogSearch autoFocus onSelect={handleSelect} />
      )}
    </Screen>
  );
};

export default NewAlertRuleScreen;
