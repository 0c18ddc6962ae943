import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ChipGroup from '../../components/forms/ChipGroup';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { SPACING } from '../../theme';
import type { HistoryRange } from '../../types/vault';

const RANGES = ['30d', '90d', '1y'] as const;

interface ChartControlsProps {
  range: HistoryRange;
  onRangeChange(range: HistoryRange): void;
  showsCost: boolean;
  onShowsCostChange(showsCost: boolean): void;
}

/** The cost line can be hidden, because a cost far from the value flattens the value line. */
const ChartControls: FC<ChartControlsProps> = ({
  range,
  onRangeChange,
  showsCost,
  onShowsCostChange,
}) => {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      <ChipGroup
        label={t('home.period')}
        options={RANGES.map(value => ({
          value,
          label: t(`home.ranges.${value}`),
        }))}
        value={range}
        onChange={onRangeChange}
      />
      <Touchable
        role="checkbox"
        aria-label={t('home.showCost')}
        aria-checked={showsCost}
        onPress={() => onShowsCostChange(!showsCost)}
        style={styles.costToggle}
      >
        <AppText variant="caption" color="textSecondary">
          {`- - -  ${t('vault.cost')}`}
        </AppText>
        <Icon name={showsCost ? 'eye-outline' : 'eye-off-outline'} size={16} />
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingVertical: SPACING.xs,
  },
  costToggle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

export default ChartControls;
