import { useCallback, useRef } from 'react';

import { CancelledError } from '../lib/errors';
import { useOverlay } from './useOverlay';

/**
 * Returns runTask(errorTitle, task) for the work behind a tap. A call is ignored while an earlier
 * task is running, so a double tap acts once. A failure is shown as a toast; a cancel is silent.
 */
export function useTask() {
    const { showError } = useOverlay();
    const isRunningRef = useRef(false);

    return useCallback(
        async (errorTitle, task) => {
            if (isRunningRef.current) return;
            isRunningRef.current = true;
            try {
                await task();
            } catch (error) {
                if (!(error instanceof CancelledError)) showError(errorTitle, error);
            } finally {
                isRunningRef.current = false;
            }
        },
        [showError],
    );
}
