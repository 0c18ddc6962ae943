import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';

/** Lays out up to three Stats per line, and fewer when their text is long. */
const StatRow: FC<PropsWithChildren> = ({ children }) => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

export default StatRow;
