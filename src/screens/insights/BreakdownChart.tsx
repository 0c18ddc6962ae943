import type { FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Surface from '../../components/Surface';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme';
import type { Schemas } from '../../types/api';
import PercentBar from './PercentBar';

type BreakdownGroup = Schemas['BreakdownGroupDto'];

interface BreakdownChartProps extends PropsWithChildren {
  groups: BreakdownGroup[];
  getLabel(group: BreakdownGroup): string;
}

/** One bar for each group's share of the vault's value, below `children`. */
const BreakdownChart: FC<BreakdownChartProps> = ({
  groups,
  getLabel,
  children,
}) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Surface style={styles.chart}>
      {children}
      {groups.map(group => (
        <View key={group.key} accessible role="group">
          <View style={styles.texts}>
            <AppText style={styles.label}>{getLabel(group)}</AppText>
            {Number(group.valueEur) > 0 ? (
              <AppText variant="bodyStrong">
                {formatter.formatEuros(group.valueEur)}
              </AppText>
            ) : (
              <AppText color="textSecondary">{t('catalog.noPrice')}</AppText>
            )}
          </View>
          <View style={styles.barRow}>
            <View style={styles.bar}>
              <PercentBar percent={group.sharePercent ?? 0} />
            </View>
            <AppText
              variant="caption"
              color="textSecondary"
              align="right"
              style={styles.share}
            >
              {formatter.formatPercent(group.sharePercent ?? 0)}
            </AppText>
          </View>
        </View>
      ))}
    </Surface>
  );
};

const styles = StyleSheet.create({
  chart: { gap: SPACING.md },
  texts: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  label: { flex: 1 },
  barRow: { flexDirection: 'row', alignItems: 'center' },
  bar: { flex: 1 },
  share: { minWidth: '22%' },
});

export default BreakdownChart;
