import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

export type ColorScheme = 'light' | 'dark';

/** The app provides the system's scheme. A subtree such as the camera overlay can override it. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return useContext(ColorSchemeContext) === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet once per scheme, and returns a hook that selects the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(defineStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(defineStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(defineStyles(DARK_COLORS)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
