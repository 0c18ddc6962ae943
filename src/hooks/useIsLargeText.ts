import { useWindowDimensions } from 'react-native';

// In points at a font scale of 1.
const MIN_MULTI_COLUMN_WIDTH = 310;

/** True if the system's font scale needs a single column in place of several on this screen. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_MULTI_COLUMN_WIDTH;
}
