import { type FC, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import {
  formatItemStatus,
  formatItemValue,
  formatProfit,
} from '../../i18n/vaultLabels';
import type { VaultItem } from '../../types/vault';
import AppText from '../AppText';
import Badge from '../Badge';
import CatalogRow from '../catalog/CatalogRow';
import { getChangeColor } from '../ChangeText';

// A longer line would leave little room for the card's name on a small phone.
const MAX_PROFIT_LINE_LENGTH = 18;

interface VaultItemRowProps {
  item: VaultItem;
  /** The outbox holds a write to this item. */
  isPending?: boolean;
  /** Keep this stable, so that a row renders only when its item changes. */
  onPress?(item: VaultItem): void;
}

const VaultItemRow: FC<VaultItemRowProps> = ({ item, isPending, onPress }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const profitText = formatProfit(formatter, item);
  const statusText = formatItemStatus(t, formatter, item);

  return (
    <CatalogRow
      entry={item.entry}
      finish={item.finish}
      tier={item.state === 'opened' ? null : item.tier}
      quantity={item.quantity}
      onPress={onPress && (() => onPress(item))}
      trailing={
        <>
          <AppText variant="bodyStrong">
            {formatItemValue(formatter, item)}
          </AppText>
          {item.profitEur !== null && (
            <AppText
              variant="footnote"
              align="right"
              color={getChangeColor(item.profitEur)}
            >
              {!isLargeText && profitText.length > MAX_PROFIT_LINE_LENGTH
                ? formatProfit(formatter, item, '\n')
                : profitText}
            </AppText>
          )}
          {statusText ? (
            <AppText
              variant="footnote"
              align="right"
              color="textSecondary"
              style={!isLargeText && styles.status}
            >
              {statusText}
            </AppText>
          ) : null}
          {isPending && <Badge tone="warning" label={t('outbox.pending')} />}
        </>
      }
    />
  );
};

const styles = StyleSheet.create({
  status: { maxWidth: 112 },
});

export default memo(VaultItemRow);
