import { useIsFocused } from '@react-navigation/native';
import { useBackgroundRetry } from '../../hooks/useBackgroundRetry';
import { useAppSelector } from '../../store/hooks';
import {
  repriceStack,
  selectHasStalePrices,
} from '../../store/stackPriceThunks';

/** Keeps the stack at the prices of the newest market day while the calling screen is focused. */
export function useStackRepricing(): void {
  const isFocused = useIsFocused();
  const hasStalePrices = useAppSelector(selectHasStalePrices);
  useBackgroundRetry(isFocused && hasStalePrices, repriceStack);
}
