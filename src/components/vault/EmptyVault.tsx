import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import Button from '../Button';
import EmptyState from '../states/EmptyState';

const EmptyVault: FC = () => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon="cards-outline"
      title={t('vault.empty.title')}
      message={t('vault.empty.message')}
    >
      <Button
        icon="line-scan"
        label={t('vault.empty.scan')}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Scan' }, { pop: true })
        }
      />
      <Button
        variant="text"
        label={t('vault.importCsv')}
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
};

export default EmptyVault;
