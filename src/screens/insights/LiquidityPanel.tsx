import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Section from '../../components/Section';
import Stat from '../../components/Stat';
import StatRow from '../../components/StatRow';
import Surface from '../../components/Surface';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme';
import type { Schemas } from '../../types/api';
import PercentBar from './PercentBar';

interface LiquidityPanelProps {
  liquidity: Schemas['InsightsDto']['liquidity'];
}

const LiquidityPanel: FC<LiquidityPanelProps> = ({
  liquidity: { score, salesPerWeek, coveragePercent },
}) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isKnown =
    score !== null && salesPerWeek !== null && coveragePercent !== null;
  return (
    <Section
      title={t('insights.liquidity.title')}
      footnote={t('insights.liquidity.method')}
    >
      {isKnown ? (
        <Surface style={styles.panel}>
          <AppText variant="headline">
            {t('insights.liquidity.score', { score })}
          </AppText>
          <PercentBar percent={score} />
          <StatRow>
            <Stat
              label={t('insights.liquidity.salesPerWeek')}
              value={formatter.formatNumber(salesPerWeek)}
            />
            <Stat
              label={t('insights.liquidity.coverage')}
              value={formatter.formatPercent(coveragePercent)}
            />
          </StatRow>
        </Surface>
      ) : (
        <Surface>
          <AppText variant="title">{t('insights.liquidity.unknown')}</AppText>
          <AppText color="textSecondary">
            {t('insights.liquidity.unknownHint')}
          </AppText>
        </Surface>
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  panel: { gap: SPACING.md },
});

export default LiquidityPanel;
