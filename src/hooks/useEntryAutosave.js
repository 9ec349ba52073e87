import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { saveEntries } from '../actions/colleges';
import { createEntryAutosave } from '../lib/entryAutosave';
import { invalidateCollegeLists } from './queries';
import { useAppStateListener } from './useAppStateListener';
import { useOverlay } from './useOverlay';
import { useServices } from './useServices';
import { useTask } from './useTask';

/** Returns the visit's autosave store, which is flushed on backgrounding and on unmount. */
export function useEntryAutosave(collegeId, storedEntries) {
    const services = useServices();
    const queryClient = useQueryClient();
    const { showError } = useOverlay();
    const [autosave] = useState(() =>
        createEntryAutosave(storedEntries, async entries => {
            await saveEntries(services, collegeId, entries);
            invalidateCollegeLists(queryClient);
        }),
    );

    useAppStateListener(() => autosave.getState().flushEntries());

    useEffect(() => {
        // The screen's own error notice is gone by the time this write settles.
        async function flushAfterLeaving() {
            if (await autosave.getState().flushEntries()) return;
            showError('Couldn’t save your last change', autosave.getState().saveError);
        }
        return () => {
            flushAfterLeaving();
        };
    }, [autosave, showError]);

    return autosave;
}

/** Holds navigation away from the screen while a note or a failed write is unsaved. */
export function useSaveBeforeLeaving(autosave) {
    const navigation = useNavigation();
    const { confirm } = useOverlay();
    const runTask = useTask();
    const shouldHold = useStore(
        autosave,
        state => state.hasUnsavedNote || state.saveError !== null,
    );

    usePreventRemove(shouldHold, ({ data }) =>
        runTask('Couldn’t leave this journal', async () => {
            const { flushEntries, discardEdits } = autosave.getState();
            if (!(await flushEntries())) {
                const shouldLeave = await confirm({
                    title: 'Leave without saving?',
                    message: 'Your latest changes couldn’t be saved and will be lost.',
                    confirmLabel: 'Leave anyway',
                    cancelLabel: 'Stay here',
                    isDestructive: true,
                });
                if (!shouldLeave) return;
                discardEdits();
            }
            navigation.dispatch(data.action);
        }),
    );
}
