import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { openDatabase } from '../actions/launch';
import { useEntitlementQuery, useSettings, useSettingsQuery } from './queries';
import { useServices } from './useServices';

/** Opens the journal, applies the stored appearance, and hides the splash screen when ready. */
export function useStartup(areFontsSettled) {
    const services = useServices();
    const queryClient = useQueryClient();
    const journalQuery = useQuery({ queryKey: ['startup'], queryFn: () => openDatabase(services) });
    const entitlementQuery = useEntitlementQuery();
    const settingsQuery = useSettingsQuery();
    const { appearance } = useSettings();
    const isReady =
        areFontsSettled &&
        [journalQuery, entitlementQuery, settingsQuery].every(query => query.isFetched);

    useEffect(() => {
        services.system.setAppearance(appearance);
    }, [services, appearance]);

    useEffect(() => {
        if (isReady) services.system.hideSplashScreen();
    }, [services, isReady]);

    return { isReady, appearance, journalQuery, retryStartup: () => queryClient.refetchQueries() };
}
