import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, RADIUS, useColors } from '../theme';
import AppText from './AppText';

const COLORS_BY_TONE = {
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
  strong: { background: 'inverseSurface', foreground: 'onInverseSurface' },
  primary: { background: 'primaryMuted', foreground: 'primary' },
  warning: { background: 'warningMuted', foreground: 'warning' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface BadgeProps {
  label: string;
  tone?: keyof typeof COLORS_BY_TONE;
}

const Badge: FC<BadgeProps> = ({ label, tone = 'neutral' }) => {
  const colors = useColors();
  const { background, foreground } = COLORS_BY_TONE[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="badge" color={foreground}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 5, borderRadius: RADIUS.sm },
});

export default Badge;
