import {StyleSheet, useColorScheme} from 'react-native';
import {type Colors, DARK_COLORS, LIGHT_COLORS} from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const LIGHT_THEME: Theme = {isDark: false, colors: LIGHT_COLORS};
const DARK_THEME: Theme = {isDark: true, colors: DARK_COLORS};

/** Follows the system's light or dark setting. */
export const useTheme = (): Theme =>
  useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export const createThemedStyles = <
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  createStyles: (theme: Theme) => Styles,
): (() => Styles) => {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(createStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
};
