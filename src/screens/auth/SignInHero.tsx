import { useIsFocused } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Logo from '../../components/Logo';
import { useServices } from '../../hooks/useServices';
import { BRAND_COLORS, SPACING } from '../../theme';

const SignInHero: FC = () => {
  const { t } = useTranslation();
  const { Gradient } = useServices();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.hero, { paddingTop: insets.top + SPACING.xl }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Gradient colors={BRAND_COLORS.gradient} />
      <View>
        <Logo size={120} />
      </View>
      <AppText role="heading" variant="display" style={styles.text}>
        {t('common.appName')}
      </AppText>
      <AppText style={[styles.text, styles.tagline]}>
        {t('auth.tagline')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xxl,
    paddingBottom: 52,
  },
  text: { color: BRAND_COLORS.foreground, textAlign: 'center' },
  tagline: { maxWidth: 280, fontSize: 17, lineHeight: 24 },
});

export default SignInHero;
