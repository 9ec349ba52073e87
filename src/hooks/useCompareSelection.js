import { useQueryClient } from '@tanstack/react-query';

import { updateSettings } from '../actions/settings';
import { assignSeriesIndexes, MAX_COMPARED_COLLEGES, resolveSelection } from '../lib/comparison';
import { SETTINGS_QUERY_KEY, useSettings } from './queries';
import { useOverlay } from './useOverlay';
import { useServices } from './useServices';

function getSelection(settings, colleges) {
    const selectedIds = resolveSelection(settings.compareSelection, colleges);
    return {
        selectedIds,
        seriesIndexes: assignSeriesIndexes(selectedIds, settings.compareSeriesIndexes),
    };
}

/** Returns the selected ids, the series index of each, and toggleCollege(id). */
export function useCompareSelection(colleges) {
    const services = useServices();
    const queryClient = useQueryClient();
    const settings = useSettings();
    const { showError, showToast } = useOverlay();

    async function toggleCollege(id) {
        // Read from the cache, because a second tap can arrive before the next render.
        const currentSettings = queryClient.getQueryData(SETTINGS_QUERY_KEY) ?? settings;
        const { selectedIds, seriesIndexes } = getSelection(currentSettings, colleges);
        const compareSelection = selectedIds.includes(id)
            ? selectedIds.filter(other => other !== id)
            : [...selectedIds, id];
        if (compareSelection.length === 0)
            return showToast({ title: 'Keep at least one college selected' });
        if (compareSelection.length > MAX_COMPARED_COLLEGES) {
            return showToast({
                title: 'Compare up to three colleges',
                message: 'Deselect one to add another.',
            });
        }

        const changes = {
            compareSelection,
            compareSeriesIndexes: assignSeriesIndexes(compareSelection, seriesIndexes),
        };
        queryClient.setQueryData(SETTINGS_QUERY_KEY, { ...currentSettings, ...changes });
        await updateSettings(services, changes).catch(error =>
            showError('Couldn’t save your selection', error),
        );
    }

    return { ...getSelection(settings, colleges), toggleCollege };
}
