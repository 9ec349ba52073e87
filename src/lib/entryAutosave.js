import debounce from 'lodash/debounce';
import { createStore } from 'zustand/vanilla';

import { PROMPT_KEYS } from './prompts';

const AUTOSAVE_DELAY_MS = 500;
const AUTOSAVE_MAX_DELAY_MS = 2000;

const SAVED_STATE = { hasUnsavedNote: false, saveError: null };

function indexEntries(storedEntries) {
    return Object.fromEntries(
        PROMPT_KEYS.map(promptKey => {
            const { rating = null, note = '' } =
                storedEntries.find(entry => entry.promptKey === promptKey) ?? {};
            return [promptKey, { promptKey, rating, note }];
        }),
    );
}

/**
 * Creates the store of one open visit. It reads storedEntries once and is the source of truth
 * from then on, so no refetch can overwrite an edit.
 *
 * State: `entries` by prompt key; `hasUnsavedNote` from a note edit until it is written;
 * `saveError` from a failed write until the next successful one. A rating is written at once, so it
 * has no unsaved state to show.
 *
 * @param {(entries: object[]) => Promise<void>} writeEntries Must apply writes in call order.
 */
export function createEntryAutosave(storedEntries, writeEntries) {
    const unsavedEntries = new Map();
    const scheduleFlush = debounce(flushEntries, AUTOSAVE_DELAY_MS, {
        maxWait: AUTOSAVE_MAX_DELAY_MS,
    });

    const store = createStore(() => ({
        entries: indexEntries(storedEntries),
        ...SAVED_STATE,
        setRating(promptKey, rating) {
            editEntry(promptKey, { rating });
            flushEntries();
        },
        setNote(promptKey, note) {
            editEntry(promptKey, { note });
            store.setState({ hasUnsavedNote: true });
            scheduleFlush();
        },
        flushEntries,
        discardEdits() {
            scheduleFlush.cancel();
            unsavedEntries.clear();
            store.setState(SAVED_STATE);
        },
    }));

    function editEntry(promptKey, changes) {
        const { entries } = store.getState();
        const entry = { ...entries[promptKey], ...changes };
        unsavedEntries.set(promptKey, entry);
        store.setState({ entries: { ...entries, [promptKey]: entry } });
    }

    /** Writes every unsaved entry now, and resolves to false when the write fails. */
    async function flushEntries() {
        scheduleFlush.cancel();
        const entries = [...unsavedEntries.values()];
        if (entries.length === 0) return true;

        try {
            await writeEntries(entries);
        } catch (saveError) {
            store.setState({ saveError });
            return false;
        }
        for (const entry of entries) {
            // An entry edited during the write is a new object, and stays unsaved.
            if (unsavedEntries.get(entry.promptKey) === entry)
                unsavedEntries.delete(entry.promptKey);
        }
        store.setState(unsavedEntries.size > 0 ? { saveError: null } : SAVED_STATE);
        return true;
    }

    return store;
}
