import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';

const START = { x: 0, y: 0.3 };
const END = { x: 1, y: 0.7 };

/** Fills its parent with the accent gradient. */
export const AccentGradient = memo(function AccentGradient({ borderRadius }) {
    const { colors } = useTheme();
    return (
        <LinearGradient
            colors={colors.accentGradient}
            start={START}
            end={END}
            style={[StyleSheet.absoluteFill, { borderRadius }]}
        />
    );
});
