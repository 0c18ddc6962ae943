import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { summarizeStack } from '../../domain/scanStack';
import { useFormatter } from '../../hooks/useFormatter';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { formatPriceAmount } from '../../i18n/priceLabels';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/rootReducer';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../theme';
import type { StackEntry } from '../../types/scan';

// A second line would move the guide and the shutter between two scans.
const PILL_TEXT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.15,
};

interface ScanTopBarProps {
  entries: StackEntry[];
  remainingScans: number | null;
}

/** The remaining scans, and the running total, which opens the review. */
const ScanTopBar: FC<ScanTopBarProps> = ({ entries, remainingScans }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const isOnline = useAppSelector(selectIsOnline);
  const { cardCount, total } = summarizeStack(entries);
  const remainingText =
    remainingScans === null
      ? null
      : t('scan.remaining', { count: remainingScans });
  const statusText = isOnline ? remainingText : t('common.stale.offline');

  return (
    <View style={[styles.bar, { marginTop: insets.top + SPACING.sm }]}>
      {statusText ? (
        <View style={styles.pill}>
          <AppText {...PILL_TEXT_PROPS} variant="caption">
            {statusText}
          </AppText>
        </View>
      ) : null}
      {cardCount > 0 && (
        <Touchable
          onPress={() => navigation.navigate('ReviewStack')}
          style={styles.total}
        >
          <View style={[styles.pill, styles.totalPill]}>
            <AppText
              {...PILL_TEXT_PROPS}
              variant="captionStrong"
              color="onPrimary"
            >
              {`${t('scan.cardCount', { count: cardCount })} · ${formatPriceAmount(formatter, total)}`}
            </AppText>
          </View>
        </Touchable>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  bar: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
  },
  pill: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.scrim,
  },
  total: { justifyContent: 'center', maxWidth: '60%', marginLeft: 'auto' },
  totalPill: { backgroundColor: colors.primary },
}));

export default ScanTopBar;
