import { type FC, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import Screen from '../../components/Screen';
import CatalogSearch from '../../components/search/CatalogSearch';
import type { SearchResult } from '../../store/catalogApi';
import type { TabScreenProps } from '../../types/routes';

const SearchScreen: FC<TabScreenProps<'Search'>> = ({ navigation }) => {
  const { t } = useTranslation();

  const handleSelect = useCallback(
    ({ refId }: SearchResult) => {
      Keyboard.dismiss();
      navigation.navigate('CardDetail', { refId });
    },
    [navigation],
  );

  return (
    <Screen title={t('common.tabs.Search')}>
      <CatalogSearch onSelect={handleSelect} />
    </Screen>
  );
};

export default SearchScreen;
