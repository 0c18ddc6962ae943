import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import { useExportVault } from '../../hooks/useExportVault';

const ExportRow: FC = () => {
  const { t } = useTranslation();
  const exportVault = useExportVault();
  return (
    <ListRow
      icon="file-export-outline"
      title={t('imports.exportCsv')}
      subtitle={t(
        exportVault.isPending ? 'imports.exporting' : 'imports.exportHint',
      )}
      onPress={exportVault.run}
    />
  );
};

export default ExportRow;
