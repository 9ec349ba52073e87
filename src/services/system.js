import * as SplashScreen from 'expo-splash-screen';
import { Appearance, AppState, BackHandler, Linking } from 'react-native';

/** Creates the operating system service. Each add…Listener returns its unsubscribe function. */
export function createSystem() {
    SplashScreen.preventAutoHideAsync();

    return {
        hideSplashScreen: () => SplashScreen.hide(),
        openSettings: () => Linking.openSettings(),
        openUrl: url => Linking.openURL(url),

        /** Applies 'system', 'light' or 'dark' to native views such as the keyboard. */
        setAppearance: appearance =>
            Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),

        /** listener returns true to consume Android's Back. The latest listener runs first. */
        addBackListener(listener) {
            const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
            return () => subscription.remove();
        },

        /** listener receives true when the app becomes active, and false when it stops being so. */
        addAppStateListener(listener) {
            const subscription = AppState.addEventListener('change', state =>
                listener(state === 'active'),
            );
            return () => subscription.remove();
        },
    };
}
