import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { palettes, type Colors } from '@/constants/theme';
import { TEXT_SCALE } from '@/device/text-scale';

export const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const useColors = (): Colors => palettes[useScheme()];

/** Builds a style sheet once for each scheme and returns the hook that picks between them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (colors: Colors) => Styles) {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles(): Styles {
    return sheets[useScheme()];
  };
}

/** True when text is so large that what sits side by side should stack. */
export const useLargeText = () => useWindowDimensions().fontScale * TEXT_SCALE >= 1.4;
