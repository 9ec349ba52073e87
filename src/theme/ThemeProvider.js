import memoize from 'lodash/memoize';
import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from './tokens';

const ThemeContext = createContext(lightTheme);

/** appearance is 'system', 'light' or 'dark'. */
export function ThemeProvider({ appearance, children }) {
    const systemScheme = useColorScheme();
    const colorScheme = appearance === 'system' ? systemScheme : appearance;
    return (
        <ThemeContext value={colorScheme === 'dark' ? darkTheme : lightTheme}>
            {children}
        </ThemeContext>
    );
}

export function useTheme() {
    return use(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme, built once a theme. */
export function createThemedStyles(buildStyles) {
    const getStyleSheet = memoize(theme => StyleSheet.create(buildStyles(theme)));
    return function useStyles() {
        return getStyleSheet(useTheme());
    };
}
