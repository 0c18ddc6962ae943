import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import SelectChip from '../../components/forms/SelectChip';
import { findTierPrice, getBaseTier } from '../../domain/tierPrices';
import { useFormatter } from '../../hooks/useFormatter';
import { formatFinish, formatTier } from '../../i18n/catalogLabels';
import { formatPriceAmount } from '../../i18n/priceLabels';
import { SPACING } from '../../theme';
import type { CardPrices } from '../../types/prices';
import type { CatalogSelection } from '../../types/routes';
import { formatTierName } from './tierLabels';

export interface SelectionProps {
  card: CardPrices;
  tier: string;
  onSelectionChange(changes: Partial<CatalogSelection>): void;
}

const SelectionChips: FC<SelectionProps> = ({
  card,
  tier,
  onSelectionChange,
}) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { entry } = card;

  if (entry.refType === 'sealed') {
    return (
      <View style={styles.chips}>
        <Badge label={t('catalog.sealed')} />
        {entry.language && (
          <Badge label={t(`catalog.languages.${entry.language}`)} />
        )}
      </View>
    );
  }
  const tiers = new Set([
    getBaseTier(entry.refId),
    ...card.tiers.map(price => price.tier),
    tier,
  ]);
  return (
    <View style={styles.chips}>
      <SelectChip
        label={t('card.tier')}
        options={[...tiers].map(value => ({
          value,
          label: formatTierName(t, value),
          detail: formatPriceAmount(formatter, findTierPrice(card, value)),
        }))}
        value={tier}
        valueLabel={formatTier(t, tier)}
        isHighlighted
        onChange={value => onSelectionChange({ tier: value })}
      />
      <SelectChip
        label={t('catalog.language')}
        options={card.printings.map(({ refId, language }) => ({
          value: refId,
          label: t(`catalog.languages.${language}`),
        }))}
        value={entry.refId}
        valueLabel={entry.language?.toUpperCase()}
        onChange={refId => onSelectionChange({ refId })}
      />
      {card.finish !== null && (
        <SelectChip
          label={t('catalog.finish')}
          options={entry.finishes.map(value => ({
            value,
            label: formatFinish(t, value),
          }))}
          value={card.finish}
          onChange={finish => onSelectionChange({ finish })}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    minHeight: SPACING.xxl,
  },
});

export default SelectionChips;
