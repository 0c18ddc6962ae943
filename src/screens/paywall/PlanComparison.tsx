import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import RowGroup from '../../components/RowGroup';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { SPACING } from '../../theme';
import type { Schemas } from '../../types/api';

const ROW_NAMES = ['plan', 'scans', 'vault', 'alerts', 'insights'] as const;

interface PlanComparisonProps {
  limits: Schemas['PlansDto'];
}

const PlanComparison: FC<PlanComparisonProps> = ({ limits }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const cellStyles = useIsLargeText() ? stackedCellStyles : inlineCellStyles;

  const formatColumn = (
    plan: 'free' | 'pro',
  ): Record<(typeof ROW_NAMES)[number], string> => {
    const { scansPerDay, vaultUnits, features } = limits[plan];
    return {
      plan: t(`settings.plans.${plan}`),
      scans:
        scansPerDay === null
          ? t('paywall.unlimited')
          : formatter.formatNumber(scansPerDay),
      vault: formatter.formatNumber(vaultUnits),
      alerts: t(features.includes('alerts') ? 'paywall.yes' : 'paywall.no'),
      insights: t(features.includes('insights') ? 'paywall.yes' : 'paywall.no'),
    };
  };
  const free = formatColumn('free');
  const pro = formatColumn('pro');

  return (
    <RowGroup footnote={t('paywall.alwaysFree')}>
      {ROW_NAMES.map(name => (
        <View key={name} accessible style={styles.row}>
          <AppText
            variant={name === 'plan' ? 'bodyStrong' : 'body'}
            style={cellStyles.label}
          >
            {t(`paywall.rows.${name}`)}
          </AppText>
          <AppText
            variant={name === 'plan' ? 'bodyStrong' : 'body'}
            color="textSecondary"
            align="center"
            style={cellStyles.free}
          >
            {free[name]}
          </AppText>
          <AppText
            variant="bodyStrong"
            color="primary"
            align="center"
            style={cellStyles.pro}
          >
            {pro[name]}
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: SPACING.md,
  },
});

const inlineCellStyles = StyleSheet.create({
  label: { flex: 1 },
  free: { width: '26%' },
  pro: { width: '30%' },
});

const stackedCellStyles = StyleSheet.create({
  label: { width: '100%', textAlign: 'center' },
  free: { flex: 1 },
  pro: { flex: 1 },
});

export default PlanComparison;
