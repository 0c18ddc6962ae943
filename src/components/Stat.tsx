import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme';
import AppText from './AppText';

interface StatProps {
  label: string;
  value: string;
  color?: ColorName;
}

/** A labelled figure. Several share a StatRow. */
const Stat: FC<StatProps> = ({ label, value, color }) => (
  <View accessible style={styles.stat}>
    <AppText variant="caption" color="textSecondary">
      {label}
    </AppText>
    <AppText variant="bodyStrong" color={color}>
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  stat: { flexGrow: 1, minWidth: '28%' },
});

export default Stat;
