import { toDateString } from '../lib/dates';
import { ValidationError } from '../lib/errors';
import { buildCalendarEvent } from '../lib/plans';
import { parseFields, planFormSchema } from '../lib/schemas';
import { getSchoolKey } from '../lib/schools';
import { planRepository } from '../storage/planRepository';
import { wishlistRepository } from '../storage/wishlistRepository';
import { insertCollege } from './colleges';
import { assertCapacity } from './limits';
import { syncReminders } from './reminders';

export function listPlans({ database }) {
    return database.read(planRepository.listRows);
}

async function writePlan(services, connection, planId, fields) {
    const now = services.clock.now();
    const storedPlan = planId && (await planRepository.findRow(connection, { id: planId }));
    if (fields.date < toDateString(now) && fields.date !== storedPlan?.date) {
        throw new ValidationError({ date: 'Choose today or a later date.' });
    }
    if (storedPlan) return planRepository.updateRow(connection, planId, fields);

    await assertCapacity(services, connection, 'plans');
    const plan = {
        ...fields,
        id: services.generateId(),
        collegeId: null,
        createdAt: now.toISOString(),
    };
    return planRepository.insertRows(connection, [plan]);
}

/**
 * Updates the plan `id`, or creates one when `id` is absent, from `{ school, date, startTime,
 * note }`. The plan is saved even when `areRemindersSynced` in the result is false.
 */
export async function savePlan(services, { id, ...form }) {
    const { school, ...details } = parseFields(planFormSchema, form);
    await services.database.transact(connection =>
        writePlan(services, connection, id, { ...school, ...details }),
    );

    // The system decides whether to prompt; a failed request leaves reminders off.
    if (!id) await Promise.allSettled([services.notifications.requestPermission()]);
    return { areRemindersSynced: await syncReminders(services) };
}

export async function deletePlan(services, planId) {
    await services.database.transact(connection =>
        planRepository.deleteRows(connection, { id: planId }),
    );
    await syncReminders(services);
}

/** Creates the plan's college unless it exists, and resolves to the college's id. */
export async function startJournalFromPlan(services, planId) {
    const collegeId = await services.database.transact(async connection => {
        const plan = await planRepository.findRow(connection, { id: planId });
        if (plan.collegeId) return plan.collegeId;

        const id = await insertCollege(services, connection, plan, plan.date);
        await planRepository.updateRow(connection, planId, { collegeId: id });
        for (const item of await wishlistRepository.listRows(connection)) {
            if (getSchoolKey(item) === getSchoolKey(plan))
                await wishlistRepository.deleteRows(connection, { id: item.id });
        }
        return id;
    });
    await syncReminders(services);
    return collegeId;
}

/** Opens the system's event dialog, and resolves to 'saved', 'closed' or 'denied'. */
export function addPlanToCalendar({ calendar }, plan) {
    return calendar.openEventDialog(buildCalendarEvent(plan));
}
