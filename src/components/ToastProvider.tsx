import { type FC, type PropsWithChildren, useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Toast, ToastContext } from '../hooks/useToast';
import { createThemedStyles, RADIUS, SPACING } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 84;

const ToastProvider: FC<PropsWithChildren> = ({ children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const handleAction = (): void => {
    setToast(null);
    toast?.action?.onPress();
  };

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View
          role="status"
          style={[
            styles.toast,
            !toast.action && styles.nonInteractive,
            { bottom: insets.bottom + BOTTOM_OFFSET },
          ]}
        >
          <AppText color="onInverseSurface" style={styles.message}>
            {toast.message}
          </AppText>
          {toast.action && (
            <Touchable onPress={handleAction} style={styles.action}>
              <AppText variant="bodyStrong" color="onInverseSurface">
                {toast.action.label}
              </AppText>
            </Touchable>
          )}
        </View>
      )}
    </ToastContext>
  );
};

const useStyles = createThemedStyles(colors => ({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.inverseSurface,
  },
  nonInteractive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { justifyContent: 'center' },
}));

export default ToastProvider;
