import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import PriceLabel from '../../components/prices/PriceLabel';
import { getTargetSelection } from '../../domain/alertTargets';
import { useFormatter } from '../../hooks/useFormatter';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { AlertRule } from '../../types/alerts';
import TargetRow from './TargetRow';

interface RuleRowProps {
  rule: AlertRule;
  isPaused: boolean;
}

const RuleRow: FC<RuleRowProps> = ({ rule, isPaused }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const condition = t(`alerts.conditions.${rule.direction}`, {
    percent: formatter.formatNumber(rule.thresholdPct),
  });
  const activeText = rule.basePriceEur
    ? t('alerts.conditions.fromBase', {
        condition,
        base: formatter.formatEuros(rule.basePriceEur),
      })
    : condition;

  const handlePress = (): void =>
    navigation.navigate('AlertRule', {
      ...getTargetSelection(rule),
      itemId: rule.targetType === 'vault' ? rule.targetId : undefined,
    });

  return (
    <TargetRow
      target={rule}
      trailing={<PriceLabel price={rule.price} />}
      note={
        rule.enabled && !isPaused
          ? { icon: 'bell-ring-outline', color: 'primary', text: activeText }
          : {
              icon: 'bell-off-outline',
              color: 'textSecondary',
              text: t('alerts.conditions.paused', { condition }),
            }
      }
      onPress={handlePress}
    />
  );
};

export default RuleRow;
