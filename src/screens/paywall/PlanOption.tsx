import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import type { BillingPlan } from '../../services/Billing';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';

interface PlanOptionProps {
  plan: BillingPlan;
  isSelected: boolean;
  onPress(): void;
}

const PlanOption: FC<PlanOptionProps> = ({ plan, isSelected, onPress }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={styles.texts}>
        <AppText variant="caption">
          {t(`paywall.periods.${plan.period}`)}
        </AppText>
        <AppText variant="title">
          {formatter.formatEuros(plan.priceEur)}
        </AppText>
      </View>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'primary' : 'outline'}
        size={22}
      />
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: RADIUS.lg,
  },
  selectedOption: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryMuted,
  },
  texts: { flex: 1 },
}));

export default PlanOption;
