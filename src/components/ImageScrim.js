import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';

/** Keeps the status bar legible over a picture: light icons on a dark fade. */
export function ImageScrim() {
    const { colors } = useTheme();
    const height = useSafeAreaInsets().top + spacing.xl;
    return (
        <>
            {useIsFocused() && <StatusBar style="light" />}
            <LinearGradient
                colors={colors.imageScrim}
                style={{
                    position: 'absolute',
                    top: 0,
                    left: 0,
                    right: 0,
                    height,
                    pointerEvents: 'none',
                }}
            />
        </>
    );
}
