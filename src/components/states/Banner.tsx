import { type FC, useEffect } from 'react';
import {
  AccessibilityInfo,
  Platform,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { type ColorName, RADIUS, SPACING, useColors } from '../../theme';
import AppText from '../AppText';
import Icon, { type IconName } from '../Icon';
import IconButton from '../IconButton';
import Touchable from '../Touchable';

const STYLES_BY_TONE = {
  info: {
    background: 'primaryMuted',
    foreground: 'primary',
    defaultIcon: 'information-outline',
  },
  warning: {
    background: 'warningMuted',
    foreground: 'warning',
    defaultIcon: 'alert-outline',
  },
  error: {
    background: 'lossMuted',
    foreground: 'loss',
    defaultIcon: 'alert-circle-outline',
  },
} satisfies Record<
  string,
  { background: ColorName; foreground: ColorName; defaultIcon: IconName }
>;

interface BannerProps {
  tone: keyof typeof STYLES_BY_TONE;
  title?: string;
  /** With no message, nothing is rendered. */
  message: string | undefined;
  icon?: IconName;
  /** With large text, `icon` replaces the label and saves its line. */
  action?: { label: string; icon?: IconName; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

const Banner: FC<BannerProps> = ({
  tone,
  title,
  message,
  icon,
  action,
  style,
}) => {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { background, foreground, defaultIcon } = STYLES_BY_TONE[tone];

  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios' && tone === 'error' && message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [tone, message]);

  if (!message) {
    return null;
  }

  const actionButton = action && (
    <Touchable
      onPress={() => action.onPress()}
      style={isLargeText ? styles.stackedAction : styles.action}
    >
      <AppText
        variant="captionStrong"
        color={foreground}
        align={isLargeText ? 'left' : 'right'}
        style={styles.actionLabel}
      >
        {action.label}
      </AppText>
    </Touchable>
  );

  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon ?? defaultIcon} size={20} color={foreground} />
      <View style={styles.texts}>
        {title ? (
          <AppText variant="captionStrong" color={foreground}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="caption" color={foreground}>
          {message}
        </AppText>
        {isLargeText && !action?.icon && actionButton}
      </View>
      {!isLargeText && actionButton}
      {isLargeText && action?.icon && (
        <IconButton {...action} icon={action.icon} color={foreground} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.md,
  },
  texts: { flex: 1, paddingVertical: 10 },
  action: { justifyContent: 'center', maxWidth: '35%' },
  stackedAction: { alignSelf: 'flex-start', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});

export default Banner;
