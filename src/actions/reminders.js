import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';

import { getDueReminders, getLateReminders, isSameReminder } from '../lib/reminders';
import { planRepository } from '../storage/planRepository';
import { createLock } from './locks';

const runWithReminderLock = createLock();

function storeNotificationIds({ database }, reminders) {
    return database.transact(async connection => {
        const storedIdsByPlan = await planRepository.getNotificationIds(connection);
        for (const [planId, storedIds] of Object.entries(storedIdsByPlan)) {
            const ids = reminders
                .filter(reminder => reminder.planId === planId)
                .map(({ id }) => id);
            if (!isEqual(ids, storedIds))
                await planRepository.setNotificationIds(connection, planId, ids);
        }
    });
}

async function reconcileReminders(services) {
    const { database, settingsStore, notifications, clock } = services;
    const isPermitted = (await notifications.getPermission()) === 'granted';
    const plans = isPermitted ? await database.read(planRepository.listRows) : [];
    const settings = await settingsStore.getSettings();
    const now = clock.now();
    const dueReminders = getDueReminders(plans, settings, now);
    const validReminders = [...dueReminders, ...getLateReminders(plans, settings, now)];
    const scheduledReminders = await notifications.listScheduled();

    for (const { id } of differenceWith(scheduledReminders, validReminders, isSameReminder)) {
        await notifications.cancelReminder(id);
    }
    const failedReminders = new Set();
    for (const reminder of differenceWith(dueReminders, scheduledReminders, isSameReminder)) {
        await notifications.scheduleReminder(reminder).catch(() => failedReminders.add(reminder));
    }
    await storeNotificationIds(
        services,
        dueReminders.filter(reminder => !failedReminders.has(reminder)),
    );
    return failedReminders.size === 0;
}

/**
 * Makes the phone's scheduled notifications equal the due reminders. It is idempotent, and it
 * resolves to false instead of rejecting, so a scheduler fault never fails the caller's write.
 */
export function syncReminders(services) {
    return runWithReminderLock(services, () => reconcileReminders(services)).catch(() => false);
}

export function getReminderPermission({ notifications }) {
    return notifications.getPermission();
}

/** Shows the system prompt if it has never been shown, and otherwise opens system settings. */
export async function enableReminders(services) {
    const { notifications, system } = services;
    if ((await notifications.getPermission()) === 'undetermined') {
        await notifications.requestPermission();
        await syncReminders(services);
    } else {
        await system.openSettings();
    }
}
