import { createContext, use } from 'react';
import type { ViewStyle } from 'react-native';
import {
  DARK_PALETTE,
  HIGH_CONTRAST_DARK_PALETTE,
  HIGH_CONTRAST_LIGHT_PALETTE,
  LIGHT_PALETTE,
  type Palette,
} from './tokens';

export interface ThemeOptions {
  isDark: boolean;
  isHighContrast: boolean;
  /** On a TV, the focused control has a ring. */
  isTv: boolean;
  /** The font size setting is so large that rows drop their decoration and put their button below their text. */
  hasLargeFont: boolean;
}

export interface Theme extends ThemeOptions {
  colors: Palette;
  /** Add this to the style of every surface. It is a 2 dp border in high contrast, and empty otherwise. */
  outline: ViewStyle;
}

function selectPalette({ isDark, isHighContrast }: ThemeOptions): Palette {
  if (isHighContrast) return isDark ? HIGH_CONTRAST_DARK_PALETTE : HIGH_CONTRAST_LIGHT_PALETTE;
  return isDark ? DARK_PALETTE : LIGHT_PALETTE;
}

export function createTheme(options: ThemeOptions): Theme {
  const colors = selectPalette(options);
  return { ...options, colors, outline: options.isHighContrast ? { borderWidth: 2, borderColor: colors.text } : {} };
}

export const ThemeContext = createContext(
  createTheme({ isDark: false, isHighContrast: false, isTv: false, hasLargeFont: false }),
);

export function useTheme(): Theme {
  return use(ThemeContext);
}
