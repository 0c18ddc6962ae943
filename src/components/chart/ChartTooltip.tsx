import type { FC } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import AppText from '../AppText';

interface ChartTooltipProps {
  text: string;
  /** The cursor's position, from 0 at the left edge to 1 at the right. */
  xRatio: number;
}

/** Follows the cursor along the top of the plot. The spacers keep it inside at any text length. */
const ChartTooltip: FC<ChartTooltipProps> = ({ text, xRatio }) => {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={{ flexGrow: xRatio }} />
      <View style={styles.tooltip}>
        <AppText variant="captionStrong" color="onInverseSurface">
          {text}
        </AppText>
      </View>
      <View style={{ flexGrow: 1 - xRatio }} />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  track: {
    position: 'absolute',
    bottom: '100%',
    left: 0,
    right: 0,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.md,
    backgroundColor: colors.inverseSurface,
  },
}));

export default ChartTooltip;
