import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors';

const buildTheme = (name, colors) => ({
  name,
  colors,
  isDark: name === 'dark',
  tones: {
    accent: { text: colors.textAccent, background: colors.accentBackground },
    success: { text: colors.textSuccess, background: colors.successBackground },
    warning: { text: colors.textWarning, background: colors.warningBackground },
    danger: { text: colors.textDanger, background: colors.dangerBackground },
    neutral: { text: colors.textSubtle, background: colors.fieldBackground },
    surface: { text: colors.textAccent, background: colors.cardBackground },
    filled: { text: colors.textOnAction, background: colors.actionFill },
    dangerFilled: { text: colors.textOnDanger, background: colors.dangerFill },
    onBrand: { text: colors.textOnBrand, background: colors.brandSurface },
    ...colors.chipColorsByStatus,
  },
});

const THEMES = {
  light: buildTheme('light', lightColors),
  dark: buildTheme('dark', darkColors),
};

/** Set its value to 'light' or 'dark' to make a subtree ignore the system's colour scheme. */
export const ThemeOverrideContext = createContext(null);

/** `tones` maps a tone name or an appointment status to a text and background colour pair. */
export const useTheme = () => {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return THEMES[useContext(ThemeOverrideContext) ?? systemThemeName];
};

/** Returns a hook that gives the style sheet of `buildStyles(colors)` for the current theme. */
export const createThemedStyles = buildStyles => {
  const styleSheets = {};
  return function useStyles() {
    const { name, colors } = useTheme();
    styleSheets[name] ??= StyleSheet.create(buildStyles(colors));
    return styleSheets[name];
  };
};
