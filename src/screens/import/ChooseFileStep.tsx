import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Banner from '../../components/states/Banner';
import EmptyState from '../../components/states/EmptyState';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useCreateImportMutation } from '../../store/importsApi';
import type { ImportPreview } from '../../types/imports';

interface ChooseFileStepProps {
  onUploaded(preview: ImportPreview): void;
}

const ChooseFileStep: FC<ChooseFileStepProps> = ({ onUploaded }) => {
  const { t } = useTranslation();
  const { files } = useServices();
  const [createImport] = useCreateImportMutation();

  const uploadFile = useAsyncAction(async () => {
    const file = await files.pickCsv();
    if (file) {
      onUploaded(await createImport(file).unwrap());
    }
  }, 'inline');

  return (
    <Screen
      title={t('vault.importCsv')}
      footer={
        <>
          <Banner tone="error" message={uploadFile.errorMessage} />
          <Button
            label={t('imports.chooseFile')}
            isLoading={uploadFile.isPending}
            onPress={uploadFile.run}
          />
        </>
      }
    >
      <ScrollContent>
        <EmptyState
          icon="file-import-outline"
          title={t('imports.intro.title')}
          message={t('imports.intro.message')}
        />
        <RowGroup footnote={t('imports.intro.limits')}>
          <ListRow
            icon="apps"
            title={t('imports.intro.appsTitle')}
            subtitle={t('imports.intro.apps')}
          />
          <ListRow
            icon="table"
            title={t('imports.intro.sheetTitle')}
            subtitle={t('imports.intro.sheet')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
};

export default ChooseFileStep;
