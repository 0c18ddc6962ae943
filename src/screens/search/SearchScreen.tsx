import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';

const SearchScreen: FC = () => {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Search')} />;
};

export default SearchScreen;
