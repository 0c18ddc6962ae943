import { type FC, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import DiscardGuard from '../../components/forms/DiscardGuard';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import {
  useConfirmImportMutation,
  useUpdateImportMutation,
} from '../../store/importsApi';
import type {
  ImportChanges,
  ImportPreview,
  ImportResult,
} from '../../types/imports';
import ColumnMappingList from './ColumnMappingList';
import PreviewHeader, { type PreviewTab } from './PreviewHeader';
import PreviewRowList, { type CandidateIndexByRow } from './PreviewRowList';

interface PreviewStepProps {
  preview: ImportPreview;
  onChange(preview: ImportPreview): void;
  onConfirmed(result: ImportResult): void;
}

function getInitialTab({ rowCounts }: ImportPreview): PreviewTab {
  if (rowCounts.ambiguous > 0) {
    return 'ambiguous';
  }
  return rowCounts.matched > 0 ? 'matched' : 'columns';
}

const PreviewStep: FC<PreviewStepProps> = ({
  preview,
  onChange,
  onConfirmed,
}) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [updateImport] = useUpdateImportMutation();
  const [confirmImport] = useConfirmImportMutation();
  const [tab, setTab] = useState(getInitialTab(preview));
  const [candidateIndexByRow, setCandidateIndexByRow] =
    useState<CandidateIndexByRow>({});
  const { id, matchedUnitCount, remainingUnitCapacity } = preview;
  const choices = Object.entries(candidateIndexByRow).flatMap(
    ([row, candidateIndex]) =>
      candidateIndex === undefined ? [] : { row: Number(row), candidateIndex },
  );
  const rowCount = preview.rowCounts.matched + choices.length;
  const isOverCapacity =
    matchedUnitCount + choices.length > remainingUnitCapacity;

  const applyChanges = useAsyncAction(async (changes: ImportChanges) => {
    onChange(await updateImport({ id, ...changes }).unwrap());
    // Another mapping gives other candidates.
    if (changes.mapping) {
      setCandidateIndexByRow({});
    }
  });
  const confirm = useAsyncAction(async () =>
    onConfirmed(await confirmImport({ id, choices }).unwrap()),
  );

  // The vault has more room after an upgrade on the Paywall.
  const reloadPreview = useEffectEvent(() => applyChanges.run({}));
  useEffect(
    () => navigation.addListener('focus', () => reloadPreview()),
    [navigation],
  );

  const header = (
    <PreviewHeader
      preview={preview}
      isOverCapacity={isOverCapacity}
      tab={tab}
      onTabChange={setTab}
      onAnswer={answers => applyChanges.run({ answers })}
    />
  );

  return (
    <Screen
      title={t('imports.previewTitle')}
      footer={
        <Button
          label={
            isOverCapacity
              ? t('imports.confirmPartial')
              : t('imports.confirm', { count: rowCount })
          }
          isDisabled={rowCount === 0 || remainingUnitCapacity <= 0}
          isLoading={confirm.isPending || applyChanges.isPending}
          onPress={confirm.run}
        />
      }
    >
      <DiscardGuard hasUnsavedChanges={choices.length > 0} />
      {tab === 'columns' ? (
        <ScrollContent>
          {header}
          <ColumnMappingList
            preview={preview}
            onChange={mapping => applyChanges.run({ mapping })}
          />
        </ScrollContent>
      ) : (
        <PreviewRowList
          importId={id}
          status={tab}
          header={header}
          candidateIndexByRow={candidateIndexByRow}
          onChoose={setCandidateIndexByRow}
        />
      )}
    </Screen>
  );
};

export default PreviewStep;
