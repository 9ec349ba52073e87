import { useStore } from 'zustand';

import { getOverallScore } from '../../lib/scores';

/** Subscribes to the score alone, so that typing a note does not re-render the caller. */
export function useLiveScore(autosave) {
    return useStore(autosave, state => getOverallScore(Object.values(state.entries)));
}
