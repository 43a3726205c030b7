import { StyleSheet } from 'react-native';

import { type AppTheme, darkTheme, lightTheme, useAppTheme } from './theme';

/** Builds one style sheet per color scheme and returns a hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    buildStyles: (theme: AppTheme) => Styles
): () => Styles {
    const lightStyles = StyleSheet.create(buildStyles(lightTheme));
    const darkStyles = StyleSheet.create(buildStyles(darkTheme));

    return function useStyles() {
        return useAppTheme().dark ? darkStyles : lightStyles;
    };
}
