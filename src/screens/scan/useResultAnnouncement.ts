import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { formatPriceAmount } from '../../i18n/priceLabels';
import type { StackEntry } from '../../types/scan';
import { useEntryStatus } from './useEntryStatus';

/** Has a screen reader speak the result of `entry`, since its focus stays on the shutter. */
export function useResultAnnouncement(entry: StackEntry): void {
  const formatter = useFormatter();
  const isFocused = useIsFocused();
  const { title } = useEntryStatus(entry);
  const { card } = entry;
  const announcement = card
    ? `${title}: ${card.entry.name}, ${formatPriceAmount(formatter, card.price)}`
    : title;

  useEffect(() => {
    if (isFocused) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement, isFocused]);
}
