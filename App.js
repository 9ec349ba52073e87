import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { FatalError } from './src/components/FatalError';
import { OverlayProvider } from './src/components/overlay/OverlayProvider';
import { createQueryClient } from './src/hooks/queryClient';
import { ServicesContext } from './src/hooks/useServices';
import { useStartup } from './src/hooks/useStartup';
import { describeError } from './src/lib/errors';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ThemeProvider, useTheme } from './src/theme/ThemeProvider';

const FONTS = { Outfit_600SemiBold, Outfit_700Bold, ...Ionicons.font };

function ThemedStatusBar() {
    return <StatusBar style={useTheme().colorScheme === 'dark' ? 'light' : 'dark'} />;
}

function AppContent() {
    const [areFontsLoaded, fontError] = useFonts(FONTS);
    const { isReady, appearance, journalQuery, retryStartup } = useStartup(
        areFontsLoaded || fontError !== null,
    );
    if (!isReady) return null;

    return (
        <ThemeProvider appearance={appearance}>
            <ThemedStatusBar />
            {journalQuery.isSuccess ? (
                <ErrorBoundary>
                    <OverlayProvider>
                        <RootNavigator />
                    </OverlayProvider>
                </ErrorBoundary>
            ) : (
                <FatalError
                    title="Couldn’t open your journal"
                    message={`${describeError(journalQuery.error) ?? 'Try again, or restart your phone.'} Nothing has been deleted.`}
                    onRetry={retryStartup}
                />
            )}
        </ThemeProvider>
    );
}

/** The whole app. `services` holds every device and network capability; see docs/architecture.md. */
export default function App({ services }) {
    const [queryClient] = useState(createQueryClient);

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <ServicesContext value={services}>
                        <QueryClientProvider client={queryClient}>
                            <AppContent />
                        </QueryClientProvider>
                    </ServicesContext>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
