import type { TextStyle } from 'react-native';

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;
export const RADIUS = { sm: 4, md: 10, lg: 12, sheet: 20, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const SURFACE_SHADOW = '0 1px 4px rgba(0, 0, 0, 0.1)';

/** Width over height of a 63 × 88 mm card. */
export const CARD_ASPECT_RATIO = 63 / 88;

/** The shared image of a pull, in points. Its 4:5 shape fits other apps' feeds uncropped. */
export const PULL_IMAGE_SIZE = { width: 320, height: 400 };

export const TYPOGRAPHY = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
  headline: { fontSize: 23, lineHeight: 30, fontWeight: '700' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  footnote: { fontSize: 12, lineHeight: 16 },
  badge: { fontSize: 11, lineHeight: 16, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
