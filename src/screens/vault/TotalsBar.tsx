import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AmountRow from '../../components/AmountRow';
import { getChangeColor } from '../../components/ChangeText';
import Stat from '../../components/Stat';
import StatRow from '../../components/StatRow';
import Surface from '../../components/Surface';
import TotalValue from '../../components/vault/TotalValue';
import ValuationNotes from '../../components/vault/ValuationNotes';
import { useFormatter } from '../../hooks/useFormatter';
import { getProfitLabel } from '../../i18n/vaultLabels';
import { SPACING } from '../../theme';
import type { VaultFlag, VaultSummary } from '../../types/vault';
import AllPsa10Stat from './AllPsa10Stat';

interface TotalsBarProps {
  summary: VaultSummary;
  onOpenList(filter: VaultFlag): void;
}

const TotalsBar: FC<TotalsBarProps> = ({ summary, onOpenList }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { cardCount, sealedCount, profitEur, profitPercent } = summary;

  const formatCount = (kind: 'cards' | 'sealed', count: number): string =>
    t(`vault.totals.${kind}`, { count, number: formatter.formatNumber(count) });
  const title = [
    (cardCount > 0 || sealedCount === 0) && formatCount('cards', cardCount),
    sealedCount > 0 && formatCount('sealed', sealedCount),
  ]
    .filter(Boolean)
    .join(' · ');
  const profitLabel = [
    getProfitLabel(t, profitEur),
    profitPercent !== null && formatter.formatPercent(Math.abs(profitPercent)),
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <Surface style={styles.bar}>
      <TotalValue title={title} totalEur={summary.totalEur} />
      <StatRow>
        <Stat
          label={t('vault.cost')}
          value={formatter.formatEuros(summary.costEur)}
        />
        <Stat
          label={profitLabel}
          value={formatter.formatSignedEuros(profitEur)}
          color={getChangeColor(profitEur)}
        />
        <AllPsa10Stat amountEur={summary.allPsa10Eur} />
      </StatRow>
      {summary.soldCount > 0 && (
        <AmountRow
          label={t('vault.totals.realized')}
          amount={formatter.formatSignedEuros(summary.realizedProfitEur)}
          color={getChangeColor(summary.realizedProfitEur)}
        />
      )}
      <ValuationNotes summary={summary} onOpenList={onOpenList} />
    </Surface>
  );
};

const styles = StyleSheet.create({
  bar: { gap: SPACING.sm },
});

export default TotalsBar;
