import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ChipGroup from '../../components/forms/ChipGroup';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { formatFinish } from '../../i18n/catalogLabels';
import { formatPriceSource } from '../../i18n/priceLabels';
import { useAppDispatch } from '../../store/hooks';
import { correctEntry } from '../../store/scanStackThunks';
import { SPACING } from '../../theme';
import type { ScannedCard, ScannedCardQuery } from '../../types/scan';
import CandidateRow from './CandidateRow';

// More finishes than this would push the languages off the screen, so each group gets a line.
const MAX_INLINE_FINISH_COUNT = 2;

interface SelectedCardProps {
  entryId: string;
  card: ScannedCard;
}

/** An entry's card, with chips that change its finish and language. */
const SelectedCard: FC<SelectedCardProps> = ({ entryId, card }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const { refId, finish, tier, entry, printings, price } = card;
  const correct = useAsyncAction((changes: Partial<ScannedCardQuery>) =>
    dispatch(correctEntry(entryId, { refId, finish, tier, ...changes })),
  );

  return (
    <View
      aria-busy={correct.isPending}
      style={correct.isPending && styles.pending}
    >
      <CandidateRow entryId={entryId} card={card} priceVariant="title" />
      {price && (
        <AppText variant="footnote" color="textSecondary">
          {formatPriceSource(t, formatter, price)}
        </AppText>
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.chipRow}
        contentContainerStyle={[
          styles.chips,
          entry.finishes.length > MAX_INLINE_FINISH_COUNT &&
            styles.stackedChips,
        ]}
      >
        {entry.finishes.length > 1 && (
          <ChipGroup
            label={t('catalog.finish')}
            options={entry.finishes.map(value => ({
              value,
              label: formatFinish(t, value),
            }))}
            value={finish}
            onChange={value => correct.run({ finish: value })}
          />
        )}
        {printings.length > 1 && (
          <ChipGroup
            label={t('catalog.language')}
            options={printings.map(printing => ({
              value: printing.refId,
              label: printing.language.toUpperCase(),
            }))}
            value={refId}
            onChange={value => correct.run({ refId: value })}
          />
        )}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  pending: { opacity: 0.6 },
  // The chips scroll under the parent's padding, up to its edge.
  chipRow: { minHeight: SPACING.sm, marginHorizontal: -SPACING.lg },
  chips: { columnGap: SPACING.lg, paddingHorizontal: SPACING.lg },
  stackedChips: { flexDirection: 'column' },
});

export default SelectedCard;
