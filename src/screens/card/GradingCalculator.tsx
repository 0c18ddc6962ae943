import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ChipGroup from '../../components/forms/ChipGroup';
import Section from '../../components/Section';
import Surface from '../../components/Surface';
import { GRADERS, parseTier } from '../../domain/grading';
import { RAW_TIER } from '../../domain/tierPrices';
import { selectGradingFee } from '../../store/gradingFeeSlice';
import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme';
import type { TierPrice } from '../../types/prices';
import type { Grader } from '../../types/vault';
import GradingFeeField from './GradingFeeField';
import GradingOutcomes from './GradingOutcomes';

interface GradingCalculatorProps {
  prices: readonly TierPrice[];
}

/** Renders nothing unless the card has both a raw and a graded price. */
const GradingCalculator: FC<GradingCalculatorProps> = ({ prices }) => {
  const { t } = useTranslation();
  const feeEur = useAppSelector(selectGradingFee);
  const [selectedGrader, setSelectedGrader] = useState<Grader>();
  const listGradedPrices = (grader: Grader): TierPrice[] =>
    prices.filter(price => parseTier(price.tier).grader === grader);
  const graders = GRADERS.filter(grader => listGradedPrices(grader).length > 0);
  const rawPrice = prices.find(price => price.tier === RAW_TIER);

  if (!rawPrice || graders.length === 0) {
    return null;
  }
  const grader = graders.find(name => name === selectedGrader) ?? graders[0];
  return (
    <Section title={t('card.grading.title')}>
      <Surface style={styles.surface}>
        <GradingFeeField />
        {feeEur !== null && graders.length > 1 && (
          <ChipGroup<Grader>
            label={t('card.grading.grader')}
            options={graders.map(value => ({ value, label: value }))}
            value={grader}
            onChange={setSelectedGrader}
          />
        )}
        {feeEur !== null && (
          <GradingOutcomes
            gradedPrices={listGradedPrices(grader)}
            rawPrice={rawPrice}
            feeEur={feeEur}
          />
        )}
      </Surface>
    </Section>
  );
};

const styles = StyleSheet.create({
  surface: { gap: SPACING.sm },
});

export default GradingCalculator;
