import {
  DefaultTheme as DefaultNavigationTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import {FONTS} from './typography';
import type {Theme} from './useTheme';

export const createPaperTheme = ({isDark, colors}: Theme): MD3Theme => {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: {fontFamily: FONTS.regular, fontWeight: '400', letterSpacing: 0},
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.action,
      onPrimary: colors.onAction,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.tile,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.status.unknown.background,
      onSurfaceDisabled: colors.status.unknown.foreground,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.status.danger.foreground,
      backdrop: colors.backdrop,
      elevation: {...baseTheme.colors.elevation, level3: colors.card},
    },
  };
};

export const createNavigationTheme = ({
  isDark,
  colors,
}: Theme): NavigationTheme => ({
  ...DefaultNavigationTheme,
  dark: isDark,
  colors: {
    ...DefaultNavigationTheme.colors,
    primary: colors.action,
    background: colors.background,
    card: colors.header,
    text: colors.onHeader,
    border: colors.divider,
  },
});
