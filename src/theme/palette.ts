import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette } from './colors';

export const PaletteContext = createContext(PALETTES.light);

export const usePalette = () => useContext(PaletteContext);

/** Makes a hook that gives the styles for the current palette, built once for each. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (colors: Palette) => Styles
) {
  const built = new Map<Palette, Styles>();
  return function useStyles(): Styles {
    const colors = usePalette();
    const styles = built.get(colors) ?? StyleSheet.create(define(colors));
    built.set(colors, styles);
    return styles;
  };
}
