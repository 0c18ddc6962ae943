import type { FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import LongName from '../../components/catalog/LongName';
import ChangeText from '../../components/ChangeText';
import Surface from '../../components/Surface';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatPriceAmount, formatPriceSource } from '../../i18n/priceLabels';
import { SPACING } from '../../theme';
import type { CatalogEntry } from '../../types/catalog';
import type { TierPrice } from '../../types/prices';
import ZoomableImage from './ZoomableImage';

/** A longer amount does not fit beside the image in the display size on a small phone. */
const MAX_DISPLAY_AMOUNT_LENGTH = 10;

interface CardSummaryProps extends PropsWithChildren {
  entry: CatalogEntry;
  price: TierPrice | null;
}

const CardSummary: FC<CardSummaryProps> = ({ entry, price, children }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const amount = formatPriceAmount(formatter, price);
  const description = [
    [entry.setName, entry.printedNumber].filter(Boolean).join(' '),
    entry.productType
      ? t(`catalog.productTypes.${entry.productType}`)
      : entry.rarity,
  ];
  return (
    <Surface style={styles.surface}>
      <LongName name={entry.name} headerButtonCount={3} />
      <View style={isLargeText ? styles.column : styles.columns}>
        <ZoomableImage entry={entry} />
        <View style={!isLargeText && styles.details}>
          <AppText variant="caption" color="textSecondary">
            {description.filter(Boolean).join('\n')}
          </AppText>
          {price ? (
            <AppText
              testID="card-price"
              variant={
                amount.length > MAX_DISPLAY_AMOUNT_LENGTH
                  ? 'headline'
                  : 'display'
              }
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {amount}
            </AppText>
          ) : (
            <AppText variant="headline">{t('catalog.noPrice')}</AppText>
          )}
          {price?.estimateReason && (
            <AppText variant="caption" color="warning">
              {t(`price.estimateReasons.${price.estimateReason}`)}
            </AppText>
          )}
          {price?.change7d && (
            <ChangeText
              percent={price.change7d.percent}
              period={t('card.inSevenDays')}
            />
          )}
          {price && !price.change7d && (
            <AppText variant="caption" color="textSecondary">
              {t('card.noChange')}
            </AppText>
          )}
          {price && (
            <AppText
              variant="footnote"
              color={price.isOld ? 'warning' : 'textSecondary'}
              style={styles.source}
            >
              {formatPriceSource(t, formatter, price)}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </Surface>
  );
};

const styles = StyleSheet.create({
  surface: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  column: { alignItems: 'flex-start', gap: SPACING.sm },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  details: { flex: 1 },
  source: { marginTop: SPACING.sm },
});

export default CardSummary;
