import { View } from 'react-native';

import { createThemedStyles } from '../theme/ThemeProvider';
import { radius } from '../theme/tokens';

/** `fraction` is from 0 to 1. */
export function ProgressBar({ fraction, style, ...props }) {
    const styles = useStyles();
    return (
        <View style={[styles.track, style]} {...props}>
            <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    track: { height: 6, borderRadius: radius.round, backgroundColor: colors.surfaceMuted },
    fill: { height: '100%', borderRadius: radius.round, backgroundColor: colors.rating },
}));
