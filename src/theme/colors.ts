export const LIGHT_COLORS = {
  background: '#f5f5f5',
  surface: '#ffffff',
  surfaceMuted: '#eeeeee',
  divider: '#e4e4e4',
  outline: '#8a8a8a',
  text: '#333333',
  textSecondary: '#666666',
  primary: '#1565c0',
  onPrimary: '#ffffff',
  primaryMuted: '#e3f2fd',
  chart: '#2196f3',
  gain: '#26722b',
  loss: '#c62828',
  lossMuted: '#fdeceb',
  warning: '#7a4f00',
  warningMuted: '#fff4d6',
  inverseSurface: '#263238',
  onInverseSurface: '#ffffff',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#121212',
  surface: '#1e1f22',
  surfaceMuted: '#2d2f33',
  divider: '#34363b',
  outline: '#7c8087',
  text: '#ececec',
  textSecondary: '#a8abb0',
  primary: '#90caf9',
  onPrimary: '#06264a',
  primaryMuted: '#15324f',
  chart: '#64b5f6',
  gain: '#81c784',
  loss: '#ef9a9a',
  lossMuted: '#42201f',
  warning: '#ffd37a',
  warningMuted: '#3a2e12',
  inverseSurface: '#dfe5e8',
  onInverseSurface: '#1b2327',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** The logo and its background, alike in both schemes. */
export const BRAND_COLORS = {
  gradient: ['#0d3c8c', '#1565c0', '#5e35b1'],
  foreground: '#ffffff',
  accent: '#ffca28',
};

/** The shared image of a pull, alike in both schemes. */
export const PULL_COLORS = {
  backgroundTop: '#14286e',
  backgroundBottom: '#0a0e2a',
  glowInner: '#4fc3f7',
  glowOuter: '#7c4dff',
  caseFill: 'rgba(255, 255, 255, 0.25)',
  caseEdge: 'rgba(255, 255, 255, 0.7)',
  textSecondary: '#c5cae9',
};
