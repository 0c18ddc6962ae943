import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, SPACING } from '../theme';
import AppText from './AppText';

interface AmountRowProps extends PropsWithChildren {
  label: string;
  amount: string;
  color?: ColorName;
}

/** `children` follow the label. */
const AmountRow: FC<AmountRowProps> = ({ label, amount, color, children }) => (
  <View accessible style={styles.row}>
    <AppText variant="caption" color="textSecondary" style={styles.label}>
      {label}
    </AppText>
    {children}
    <AppText variant="captionStrong" color={color} style={styles.amount}>
      {amount}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flexShrink: 1 },
  amount: { marginLeft: 'auto' },
});

export default AmountRow;
