import type { FC } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, RADIUS, SPACING, SURFACE_SHADOW } from '../theme';

/** The raised, padded panel that holds a block of content. */
const Surface: FC<ViewProps> = ({ style, ...viewProps }) => {
  const styles = useStyles();
  return <View style={[styles.surface, style]} {...viewProps} />;
};

const useStyles = createThemedStyles(colors => ({
  surface: {
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
    boxShadow: SURFACE_SHADOW,
  },
}));

export default Surface;
