import { useNavigation } from '@react-navigation/native';

import {
    deleteCollege,
    refreshFacts,
    updateCollegeDetails,
    updateVisitDate,
} from '../actions/colleges';
import { formatCount } from '../lib/format';
import { useAction } from './useAction';
import { useOverlay } from './useOverlay';
import { useTask } from './useTask';

const EDIT_OPTION = { value: 'edit', label: 'Edit details', icon: 'create-outline' };
const REFRESH_OPTION = { value: 'refresh', label: 'Refresh facts', icon: 'refresh-outline' };
const FIND_OPTION = { value: 'find', label: 'Find school facts', icon: 'search-outline' };
const DELETE_OPTION = {
    value: 'delete',
    label: 'Delete College',
    icon: 'trash-outline',
    isDestructive: true,
};

/** Returns the menu and the date editor of an open visit. */
export function useCollegeActions({ college, photos }, autosave) {
    const navigation = useNavigation();
    const runAction = useAction();
    const runTask = useTask();
    const { chooseOption, confirmDelete, pickDate, showToast } = useOverlay();

    async function refreshCollegeFacts() {
        showToast({ title: 'Refreshing facts…' });
        const message = 'The saved facts are unchanged.';
        try {
            const isListed = await runAction(refreshFacts, college);
            showToast(
                isListed
                    ? { tone: 'success', title: 'Facts are up to date' }
                    : { title: 'This school is no longer listed', message },
            );
        } catch {
            showToast({ tone: 'error', title: 'Couldn’t refresh facts', message });
        }
    }

    async function confirmDeletion() {
        const isConfirmed = await confirmDelete({
            title: `Delete ${college.name}?`,
            message: `Its ratings, notes and ${formatCount(photos.length, 'photo')} will be deleted. This can’t be undone.`,
        });
        if (!isConfirmed) return;
        await runAction(deleteCollege, college.id);
        autosave.getState().discardEdits();
        navigation.goBack();
    }

    function findFacts() {
        navigation.navigate('SchoolSearch', {
            purpose: 'facts',
            collegeId: college.id,
            query: college.name,
        });
    }

    return {
        findFacts,

        openMenu: () =>
            runTask('Couldn’t delete this college', async () => {
                const factsOption = college.scorecardId === null ? FIND_OPTION : REFRESH_OPTION;
                const choice = await chooseOption({
                    title: college.name,
                    options: [EDIT_OPTION, factsOption, DELETE_OPTION],
                });
                if (choice === 'edit') navigation.navigate('EditCollege', { college });
                if (choice === 'find') findFacts();
                // Not awaited: a slow request must not block the menu.
                if (choice === 'refresh') refreshCollegeFacts();
                if (choice === 'delete') await confirmDeletion();
            }),

        editVisitDate: () =>
            runTask('Couldn’t save the date', async () => {
                const date = await pickDate({ title: 'Visit date', value: college.visitDate });
                if (date) await runAction(updateVisitDate, college.id, date);
            }),
    };
}

export function useUpdateCollegeDetails(collegeId) {
    const runAction = useAction();
    return details => runAction(updateCollegeDetails, collegeId, details);
}
