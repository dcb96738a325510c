import { type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { configureFonts, DefaultTheme, type MD3Theme, ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { createTheme, type Theme, ThemeContext, type ThemeOptions } from './theme';
import { FONTS } from './tokens';

const MIN_LARGE_FONT_SCALE = 1.5;

/** Paper's Babel plugin resolves `DefaultTheme` but not the `MD3…Theme` names, which would bundle the whole library. */
function createPaperTheme({ colors, isDark }: Theme): MD3Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      inverseSurface: colors.text,
      inverseOnSurface: colors.page,
      inversePrimary: colors.primaryContainer,
    },
  };
}

export function ThemeProvider({
  isDark,
  isHighContrast,
  isTv,
  children,
}: Omit<ThemeOptions, 'hasLargeFont'> & { children: ReactNode }): ReactNode {
  const hasLargeFont = useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
  const theme = useMemo(
    () => createTheme({ isDark, isHighContrast, isTv, hasLargeFont }),
    [isDark, isHighContrast, isTv, hasLargeFont],
  );
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}
