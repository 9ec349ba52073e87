/** A system service whose Back presses and foreground changes the test triggers. */
export function createFakeSystem() {
    const backListeners = new Set();
    const appStateListeners = new Set();

    function addListener(listeners, listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
    }

    return {
        hideSplashScreen: jest.fn(),
        setAppearance: jest.fn(),
        openSettings: jest.fn(async () => {}),
        openUrl: jest.fn(async () => {}),
        addBackListener: listener => addListener(backListeners, listener),
        addAppStateListener: listener => addListener(appStateListeners, listener),

        emitBack: () => [...backListeners].reverse().some(listener => listener()),
        emitAppState: isActive => appStateListeners.forEach(listener => listener(isActive)),
    };
}
