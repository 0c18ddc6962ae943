import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Logo from '../../components/Logo';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import type { Account } from '../../store/accountApi';
import { BRAND_COLORS, RADIUS, SPACING } from '../../theme';
import type { Schemas } from '../../types/api';
import type { PaywallReason } from '../../types/routes';

interface PaywallHeroProps {
  account: Account | undefined;
  limits: Schemas['PlansDto'];
  reason?: PaywallReason;
}

/** Says which limit the user reached, or until when they have Pro. */
const PaywallHero: FC<PaywallHeroProps> = ({ account, limits, reason }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { Gradient } = useServices();

  const getTexts = (): { title: string; message: string | null } => {
    if (account?.plan !== 'pro') {
      // The second key covers an unknown reason in a deep link.
      const key = `paywall.reasons.${reason ?? 'general'}` as const;
      return {
        title: t([`${key}.title`, 'paywall.reasons.general.title']),
        message: t([`${key}.message`, 'paywall.reasons.general.message']),
      };
    }
    if (reason === 'vault') {
      return {
        title: t('paywall.active.title'),
        message: t('paywall.active.vaultLimit', {
          limit: formatter.formatNumber(limits.pro.vaultUnits),
        }),
      };
    }
    return {
      title: t('paywall.active.title'),
      message:
        account.planExpiresAt &&
        t('paywall.active.until', {
          date: formatter.formatFullDate(account.planExpiresAt),
        }),
    };
  };
  const { title, message } = getTexts();

  return (
    <View style={styles.hero}>
      <Gradient colors={BRAND_COLORS.gradient} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title" style={styles.text}>
          {title}
        </AppText>
        <AppText style={styles.text}>{message}</AppText>
      </View>
      <View>
        <Logo size={72} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    overflow: 'hidden',
  },
  texts: { flex: 1, gap: SPACING.xs },
  text: { color: BRAND_COLORS.foreground },
});

export default PaywallHero;
