import type { FC } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { type ColorName, RADIUS, SPACING, useColors } from '../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

const COLORS_BY_VARIANT: Record<
  ButtonVariant,
  { background?: ColorName; foreground: ColorName }
> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryMuted', foreground: 'primary' },
  destructive: { background: 'lossMuted', foreground: 'loss' },
  text: { foreground: 'primary' },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const Button: FC<ButtonProps> = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  isDisabled,
  style,
}) => {
  const colors = useColors();
  const { background, foreground } = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        style,
      ]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      )}
      {icon && !isLoading && <Icon name={icon} size={20} color={foreground} />}
      <AppText
        variant="bodyStrong"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  filled: {
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.md,
  },
  label: { flexShrink: 1 },
});

export default Button;
