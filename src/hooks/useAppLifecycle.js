import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { removeTemporaryFiles } from '../actions/launch';
import { removeUnreferencedPhotoFiles } from '../actions/photoFiles';
import { recoverPickedPhotos } from '../actions/photos';
import { refreshEntitlement } from '../actions/premium';
import { syncReminders } from '../actions/reminders';
import { useEntitlementQuery } from './queries';
import { invalidateLocalQueries } from './queryClient';
import { useAction } from './useAction';
import { useAppStateListener } from './useAppStateListener';
import { useOverlay } from './useOverlay';
import { useServices } from './useServices';

/** The cleanup lists every photo file, so it waits until the first screen is in use. */
const FILE_CLEANUP_DELAY_MS = 5000;

const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

function useEntitlementRefresh() {
    const { billing, clock } = useServices();
    const runAction = useAction();
    const { isActive, expiresAt } = useEntitlementQuery().data ?? {};

    useEffect(() => {
        const refresh = () => Promise.allSettled([runAction(refreshEntitlement)]);
        refresh();
        return billing.addChangeListener(refresh);
    }, [billing, runAction]);

    useEffect(() => {
        if (!isActive) return undefined;
        let timeoutId;
        function refreshAtExpiry() {
            const delay = new Date(expiresAt) - clock.now();
            if (delay > 0)
                timeoutId = setTimeout(refreshAtExpiry, Math.min(delay, MAX_TIMER_DELAY_MS));
            else Promise.allSettled([runAction(refreshEntitlement)]);
        }
        refreshAtExpiry();
        return () => clearTimeout(timeoutId);
    }, [clock, runAction, isActive, expiresAt]);
}

function usePhotoRecovery() {
    const navigation = useNavigation();
    const services = useServices();
    const queryClient = useQueryClient();
    const { showToast, showError } = useOverlay();

    const recoverPhotos = useEffectEvent(async () => {
        try {
            const recovery = await recoverPickedPhotos(services);
            if (!recovery) return;
            invalidateLocalQueries(queryClient);
            if (recovery.failures.length > 0) throw recovery.failures[0].error;
            navigation.navigate('Visit', { collegeId: recovery.target.collegeId });
            showToast({ tone: 'success', title: 'Your photo was saved' });
        } catch (error) {
            showError('Couldn’t recover your last photo', error);
        }
    });

    useEffect(() => {
        recoverPhotos();
    }, []);
}

/** Runs the background work of launch and foreground. None of it delays a screen. */
export function useAppLifecycle() {
    const services = useServices();
    const navigation = useNavigation();
    const runAction = useAction();

    useEntitlementRefresh();
    usePhotoRecovery();

    useEffect(() => {
        syncReminders(services);
        removeTemporaryFiles(services);
        const timeoutId = setTimeout(
            () => Promise.allSettled([removeUnreferencedPhotoFiles(services)]),
            FILE_CLEANUP_DELAY_MS,
        );
        return () => clearTimeout(timeoutId);
    }, [services]);

    useAppStateListener(isActive => {
        if (isActive) Promise.allSettled([runAction(refreshEntitlement), runAction(syncReminders)]);
    });

    useEffect(
        () =>
            services.notifications.addPressListener(() =>
                navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true }),
            ),
        [services, navigation],
    );
}
