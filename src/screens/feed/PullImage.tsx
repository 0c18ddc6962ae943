import type { FC, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import Logo from '../../components/Logo';
import { useFormatter } from '../../hooks/useFormatter';
import { formatEntrySubtitle, formatTier } from '../../i18n/catalogLabels';
import { formatPriceAmount, formatPriceCaveat } from '../../i18n/priceLabels';
import { useGetAccountQuery } from '../../store/accountApi';
import {
  BRAND_COLORS,
  PULL_COLORS,
  PULL_IMAGE_SIZE,
  SPACING,
} from '../../theme';
import type { VaultItem } from '../../types/vault';
import PullArtwork from './PullArtwork';
import PullBackdrop from './PullBackdrop';

// The image has a fixed size, so its text ignores the system's font scale.
const LINE_PROPS = {
  allowFontScaling: false,
  adjustsFontSizeToFit: true,
  numberOfLines: 1,
};

interface PullImageProps {
  ref: Ref<View>;
  item: VaultItem;
  photoUri?: string;
  onArtworkLoadEnd(): void;
}

/** The view that is captured as a post's image. It shows no cost and no note. */
const PullImage: FC<PullImageProps> = ({
  ref,
  item,
  photoUri,
  onArtworkLoadEnd,
}) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { data: account } = useGetAccountQuery();
  const { entry, price } = item;
  return (
    <View ref={ref} collapsable={false} style={styles.image}>
      <PullBackdrop />
      <View style={styles.row}>
        <Logo size={22} />
        <Text {...LINE_PROPS} style={styles.appName}>
          {t('common.appName')}
        </Text>
        <Text {...LINE_PROPS} style={styles.detail}>
          {account && `@${account.handle}`}
        </Text>
      </View>
      <PullArtwork
        entry={entry}
        photoUri={photoUri}
        onLoadEnd={onArtworkLoadEnd}
      />
      <Text {...LINE_PROPS} style={styles.name}>
        {entry.name}
      </Text>
      <Text {...LINE_PROPS} style={styles.detail}>
        {formatEntrySubtitle(t, entry, item.finish)}
      </Text>
      <View style={[styles.row, styles.valueRow]}>
        <View style={styles.tierBadge}>
          <Text {...LINE_PROPS} style={styles.tier}>
            {formatTier(t, item.tier)}
          </Text>
        </View>
        {price && (
          <Text {...LINE_PROPS} style={styles.value}>
            {formatPriceAmount(formatter, price)}
          </Text>
        )}
      </View>
      {price && (
        <Text {...LINE_PROPS} style={[styles.detail, styles.source]}>
          {[
            price.estimateReason && formatPriceCaveat(t, formatter, price),
            price.source,
            formatter.formatFullDate(price.date),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  image: {
    ...PULL_IMAGE_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: PULL_COLORS.backgroundBottom,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  appName: {
    flex: 1,
    fontSize: 13,
    fontWeight: '700',
    color: BRAND_COLORS.foreground,
  },
  name: {
    fontSize: 21,
    fontWeight: '700',
    textAlign: 'center',
    color: BRAND_COLORS.foreground,
  },
  detail: {
    fontSize: 11,
    textAlign: 'center',
    color: PULL_COLORS.textSecondary,
  },
  valueRow: { justifyContent: 'center', gap: 10, marginVertical: 6 },
  tierBadge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: 6,
    backgroundColor: BRAND_COLORS.foreground,
  },
  tier: {
    fontSize: 14,
    fontWeight: '800',
    color: PULL_COLORS.backgroundBottom,
  },
  value: {
    flexShrink: 1,
    fontSize: 28,
    fontWeight: '800',
    color: BRAND_COLORS.accent,
  },
  source: { fontSize: 8 },
});

export default PullImage;
