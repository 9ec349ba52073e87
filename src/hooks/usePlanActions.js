import { useNavigation } from '@react-navigation/native';

import { addPlanToCalendar, deletePlan, savePlan, startJournalFromPlan } from '../actions/plans';
import { enableReminders } from '../actions/reminders';
import { useDuplicateCheck } from './useDuplicateCheck';
import { useOverlay } from './useOverlay';
import { useLimitedAction } from './usePaywall';
import { usePermissionSheet } from './usePermissionSheet';
import { useTask } from './useTask';

const MENU_OPTIONS = [
    { value: 'edit', label: 'Edit', icon: 'create-outline' },
    { value: 'calendar', label: 'Add to Calendar', icon: 'calendar-outline' },
    { value: 'delete', label: 'Delete', icon: 'trash-outline', isDestructive: true },
];

export function usePlanActions() {
    const navigation = useNavigation();
    const runAction = useLimitedAction();
    const runTask = useTask();
    const explainPermission = usePermissionSheet();
    const confirmAddition = useDuplicateCheck();
    const { chooseOption, confirmDelete, showError, showToast } = useOverlay();

    async function addToCalendar(plan) {
        try {
            const result = await runAction(addPlanToCalendar, plan);
            if (result === 'saved') showToast({ tone: 'success', title: 'Added to your calendar' });
            if (result === 'denied') await explainPermission('calendar');
        } catch (error) {
            showError('Couldn’t open your calendar', error);
        }
    }

    async function confirmDeletion(plan) {
        const isConfirmed = await confirmDelete({
            title: 'Delete this plan?',
            message: `Your planned visit to ${plan.name} and its reminders will be deleted.`,
        });
        if (isConfirmed) await runAction(deletePlan, plan.id);
    }

    return {
        openMenu: plan =>
            runTask('Couldn’t delete the plan', async () => {
                const choice = await chooseOption({ title: plan.name, options: MENU_OPTIONS });
                if (choice === 'edit') navigation.navigate('PlanForm', { plan });
                if (choice === 'calendar') await addToCalendar(plan);
                if (choice === 'delete') await confirmDeletion(plan);
            }),

        openJournal: plan => navigation.navigate('Visit', { collegeId: plan.collegeId }),

        startJournal: plan =>
            runTask('Couldn’t start the journal', async () => {
                await confirmAddition(plan, { shouldCheckWishlist: false });
                navigation.navigate('Visit', {
                    collegeId: await runAction(startJournalFromPlan, plan.id),
                });
            }),

        enableReminders: () => runTask('Couldn’t open Settings', () => runAction(enableReminders)),
    };
}

/** Returns the submit function of the plan form; planId is undefined for a new plan. */
export function useSavePlan(planId) {
    const navigation = useNavigation();
    const runAction = useLimitedAction();
    const { showToast } = useOverlay();

    return async values => {
        const { areRemindersSynced } = await runAction(savePlan, { ...values, id: planId });
        navigation.popTo('Tabs', { screen: 'Plan' });
        if (!areRemindersSynced) {
            showToast({
                tone: 'error',
                title: 'Plan saved, but its reminders aren’t set',
                message: 'Quadnotes will try again the next time you open it.',
            });
        }
    };
}
