import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { darkTheme, lightTheme, type Palette } from './theme';

/** `StyleSheet.create` for styles with colours in them. It gives a hook. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  describe: (palette: Palette) => T,
) {
  const light = StyleSheet.create(describe(lightTheme.palette));
  const dark = StyleSheet.create(describe(darkTheme.palette));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
