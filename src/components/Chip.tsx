import type { FC } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

const Chip: FC<ChipProps> = ({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  trailingIcon,
  accessibilityLabel,
}) => {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <AppText
          variant={isSelected ? 'captionStrong' : 'caption'}
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selectedPill: { backgroundColor: colors.primaryMuted },
  label: { flexShrink: 1 },
}));

export default Chip;
