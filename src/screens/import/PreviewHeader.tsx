import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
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
import StatusTile from './StatusTile';

export type PreviewTab = ImportRowStatus | 'columns';

const ROW_STATUSES: ImportRowStatus[] = ['matched', 'ambiguous', 'unmatched'];

interface PreviewHeaderProps {
  preview: ImportPreview;
  isOverCapacity: boolean;
  tab: PreviewTab;
  onTabChange(tab: PreviewTab): void;
  onAnswer(answers: ImportAnswers): void;
}

const PreviewHeader: FC<PreviewHeaderProps> = ({
  preview,
  isOverCapacity,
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
      {isOverCapacity && (
        <Banner
          tone="warning"
          message={
            remainingUnitCapacity > 0
              ? t('imports.capacity', { count: remainingUnitCapacity })
              : t('imports.reasons.vault_full')
          }
          action={{
            label: t('imports.seePlans'),
            onPress: () => navigation.navigate('Paywall', { reason: 'vault' }),
          }}
        />
      )}
      <ImportQuestions questions={preview.questions} onAnswer={onAnswer} />
      <Surface style={styles.surface}>
        <View role="radiogroup" aria-label={t('imports.previewTitle')}>
          <View style={styles.fileRow}>
            <AppText
              variant="bodyStrong"
              numberOfLines={2}
              style={styles.fileName}
            >
              {preview.fileName}
            </AppText>
            <Chip
              role="radio"
              label={t('imports.tabs.columns')}
              isSelected={tab === 'columns'}
              onPress={() => onTabChange('columns')}
            />
          </View>
          <View style={styles.tiles}>
            {ROW_STATUSES.map(status => (
              <StatusTile
                key={status}
                status={status}
                rowCount={rowCounts[status]}
                isSelected={tab === status}
                onPress={() => onTabChange(status)}
              />
            ))}
          </View>
        </View>
      </Surface>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  surface: { paddingTop: SPACING.sm },
  fileRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.sm,
  },
  fileName: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});

export default PreviewHeader;
