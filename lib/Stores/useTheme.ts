import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {getTheme, type Theme, type ThemeColors} from '../../styles/theme';

export const ThemeContext = createContext<Theme>(getTheme('harbor', false));

export const useTheme = (): Theme => useContext(ThemeContext);

/** Returns a hook whose style sheet is created once per theme. */
export const createThemedStyles = <
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  createStyles: (
    colors: ThemeColors,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): (() => Styles) => {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles =
      stylesByTheme.get(theme) ??
      StyleSheet.create<Styles>(createStyles(theme.colors));
    stylesByTheme.set(theme, styles);
    return styles;
  };
};
