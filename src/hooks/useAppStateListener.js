import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/** Calls listener(isActive) when the app enters or leaves the foreground. */
export function useAppStateListener(listener) {
    const { system } = useServices();
    const notifyListener = useEffectEvent(listener);

    useEffect(() => system.addAppStateListener(isActive => notifyListener(isActive)), [system]);
}
