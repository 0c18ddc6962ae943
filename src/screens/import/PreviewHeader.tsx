import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ChipGroup from '../../components/forms/ChipGroup';
import Banner from '../../components/states/Banner';
import Surface from '../../components/Surface';
import { useFormatter } from '../../hooks/useFormatter';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { SPACING } from '../../theme';
import type {
  ImportAnswers,
  ImportPreview,
  ImportRowStatus,
} from '../../types/imports';
import ImportQuestions from './ImportQuestions';

export type PreviewTab = ImportRowStatus | 'columns';

const ROW_STATUSES: ImportRowStatus[] = ['matched', 'ambiguous', 'unmatched'];

interface PreviewHeaderProps {
  preview: ImportPreview;
  tab: PreviewTab;
  onTabChange(tab: PreviewTab): void;
  onAnswer(answers: ImportAnswers): void;
}

const PreviewHeader: FC<PreviewHeaderProps> = ({
  preview,
  tab,
  onTabChange,
  onAnswer,
}) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const { rowCounts, previouslyImportedAt, remainingUnitCapacity } = preview;
  return (
    <View style={styles.header}>
      {previouslyImportedAt !== null && (
        <Banner
          tone="warning"
          message={t('imports.importedBefore', {
            date: formatter.formatDate(previouslyImportedAt),
          })}
        />
      )}
      {preview.matchedUnitCount > remainingUnitCapacity && (
        <Banner
          tone="warning"
          message={t('imports.capacity', { count: remainingUnitCapacity })}
          action={{
            label: t('imports.seePlans'),
            onPress: () => navigation.navigate('Paywall', { reason: 'vault' }),
          }}
        />
      )}
      <Surface style={styles.surface}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {preview.fileName}
        </AppText>
        <ImportQuestions questions={preview.questions} onAnswer={onAnswer} />
        <ChipGroup<PreviewTab>
          label={t('imports.previewTitle')}
          value={tab}
          onChange={onTabChange}
          options={[
            ...ROW_STATUSES.map(status => ({
              value: status,
              label: `${t(`imports.tabs.${status}`)} ${formatter.formatNumber(rowCounts[status])}`,
            })),
            { value: 'columns', label: t('imports.tabs.columns') },
          ]}
        />
      </Surface>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  surface: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});

export default PreviewHeader;
