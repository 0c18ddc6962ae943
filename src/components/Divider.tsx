import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../theme';

const Divider: FC = () => <View style={useStyles().divider} />;

const useStyles = createThemedStyles(colors => ({
  divider: {
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.divider,
  },
}));

export default Divider;
