import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme';
import type { VaultFlag, VaultSummary } from '../../types/vault';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

interface ValuationNotesProps {
  summary: VaultSummary;
  onOpenList(filter: VaultFlag): void;
}

/** Says how much of the total is estimated and how many items it omits. It ends a Surface. */
const ValuationNotes: FC<ValuationNotesProps> = ({ summary, onOpenList }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const notes: Array<{ filter: VaultFlag; text: string }> = [];
  if (summary.estimatedCount > 0) {
    const amount = formatter.formatEuros(summary.estimatedEur);
    notes.push({ filter: 'estimated', text: t('vault.estimated', { amount }) });
  }
  if (summary.unpricedCount > 0) {
    const count = summary.unpricedCount;
    notes.push({ filter: 'unpriced', text: t('vault.unpriced', { count }) });
  }
  if (notes.length === 0) {
    return null;
  }
  return (
    <View style={styles.notes}>
      {notes.map(({ filter, text }) => (
        <Touchable
          key={filter}
          onPress={() => onOpenList(filter)}
          style={styles.note}
        >
          <AppText variant="caption" color="primary" style={styles.text}>
            {text}
          </AppText>
          <Icon name="chevron-right" size={16} color="primary" />
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  notes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    // The touch targets are taller than their text.
    marginTop: -SPACING.md,
    marginBottom: -SPACING.md,
  },
  note: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  text: { flexShrink: 1 },
});

export default ValuationNotes;
