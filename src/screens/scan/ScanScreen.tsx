import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';

const ScanScreen: FC = () => {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Scan')} />;
};

export default ScanScreen;
