function addDocumentListener(type, listener) {
    document.addEventListener(type, listener);
    return () => document.removeEventListener(type, listener);
}

/** The system service for a browser. Escape stands in for Android's Back. */
export function createBrowserSystem() {
    return {
        hideSplashScreen() {},
        setAppearance(appearance) {
            document.documentElement.style.colorScheme =
                appearance === 'system' ? 'light dark' : appearance;
        },
        openSettings: async () => window.alert('On a phone, this opens the system settings.'),
        openUrl: async url => void window.open(url, '_blank', 'noopener'),
        addBackListener: listener =>
            addDocumentListener('keydown', event => event.key === 'Escape' && listener()),
        addAppStateListener: listener =>
            addDocumentListener('visibilitychange', () => listener(!document.hidden)),
    };
}
