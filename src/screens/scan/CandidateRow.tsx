import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import CatalogRow from '../../components/catalog/CatalogRow';
import PriceLabel from '../../components/prices/PriceLabel';
import { RAW_TIER } from '../../domain/tierPrices';
import { useFormatter } from '../../hooks/useFormatter';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { formatPriceAmount } from '../../i18n/priceLabels';
import type { TextVariant } from '../../theme';
import type { ScannedCard } from '../../types/scan';

interface CandidateRowProps {
  entryId: string;
  card: ScannedCard;
  priceVariant?: TextVariant;
}

/** A candidate with its price. It opens Card detail. */
const CandidateRow: FC<CandidateRowProps> = ({
  entryId,
  card,
  priceVariant,
}) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const { refId, finish, tier, rawPrice } = card;
  return (
    <CatalogRow
      entry={card.entry}
      finish={finish}
      tier={tier === RAW_TIER ? null : tier}
      trailing={
        <>
          <PriceLabel price={card.price} variant={priceVariant} />
          {rawPrice && (
            <AppText variant="caption" color="textSecondary">
              {t('scan.rawPrice', {
                price: formatPriceAmount(formatter, rawPrice),
              })}
            </AppText>
          )}
        </>
      }
      onPress={() =>
        navigation.navigate('CardDetail', {
          refId,
          finish,
          tier,
          stackEntryId: entryId,
        })
      }
    />
  );
};

export default CandidateRow;
