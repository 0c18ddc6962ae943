import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useIsLargeText } from '../../src/hooks/useIsLargeText';

test.each([
  [320, 1, false],
  [360, 1.3, true],
  [430, 1.3, false],
  [430, 1.4, true],
])(
  'at a width of %d and a font scale of %d, the result is %s',
  (width, fontScale, expected) => {
    Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });

    expect(renderHook(useIsLargeText).result.current).toBe(expected);
  },
);
