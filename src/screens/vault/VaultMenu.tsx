import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import MenuSheet, { type MenuAction } from '../../components/MenuSheet';
import { useExportVault } from '../../hooks/useExportVault';
import { useStackNavigation } from '../../hooks/useStackNavigation';

const VaultMenu: FC = () => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const exportVault = useExportVault();
  const [isOpen, setIsOpen] = useState(false);
  const actions: MenuAction[] = [
    {
      icon: 'file-import-outline',
      title: t('vault.importCsv'),
      onPress: () => navigation.navigate('Import'),
    },
    {
      icon: 'file-export-outline',
      title: t('imports.exportCsv'),
      onPress: exportVault.run,
    },
  ];
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('vault.menu')}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        title={t('common.tabs.Vault')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        actions={actions}
      />
    </>
  );
};

export default VaultMenu;
