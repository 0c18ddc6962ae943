import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';

const HomeScreen: FC = () => {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Home')} />;
};

export default HomeScreen;
