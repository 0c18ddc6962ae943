import type { FC, PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, SPACING } from '../theme';
import ScreenHeader, {
  type ScreenHeaderProps,
  useIsTabScreen,
} from './ScreenHeader';

interface ScreenProps extends PropsWithChildren<ScreenHeaderProps> {
  /** The main action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
}

const Screen: FC<ScreenProps> = ({ footer, children, ...headerProps }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The tab bar already covers the bottom inset.
  const bottomInset = useIsTabScreen() ? 0 : insets.bottom;
  return (
    // Android needs `padding` too: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <ScreenHeader {...headerProps} />
      <View style={[styles.body, !footer && { marginBottom: bottomInset }]}>
        {children}
      </View>
      {footer ? (
        <View
          style={[styles.footer, { paddingBottom: SPACING.md + bottomInset }]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
};

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
}));

export default Screen;
