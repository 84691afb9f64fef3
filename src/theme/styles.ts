import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Colors } from './tokens';

export const ColorSchemeContext = createContext<keyof typeof palettes>('light');

export function useColors(): Colors {
  return palettes[useContext(ColorSchemeContext)];
}

/** Creates one style sheet per colour scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useContext(ColorSchemeContext)];
  };
}
