import type { FC } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS } from '../../theme';

interface PercentBarProps {
  percent: number;
}

/** Decorative: the text next to it states the figure. */
const PercentBar: FC<PercentBarProps> = ({ percent }) => {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      {percent > 0 && <View style={[styles.bar, { width: `${percent}%` }]} />}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  track: {
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  bar: {
    flex: 1,
    minWidth: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.chart,
  },
}));

export default PercentBar;
