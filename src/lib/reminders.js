import { formatTime, shiftDate, toDateString, toLocalDateTime } from './dates';
import { getPlanStatus } from './plans';

/** Below the pending-notification limits of iOS (64) and Android (50). */
const MAX_SCHEDULED_REMINDERS = 48;

/** How late Android may deliver an inexact alarm. */
const MAX_DELIVERY_DELAY_MS = 60 * 60 * 1000;

/** Returns the evening-before and morning-of instants that are later than now, ascending. */
export function getReminderDates(planDate, settings, now) {
    return [
        toLocalDateTime(shiftDate(planDate, -1), settings.eveningReminderTime),
        toLocalDateTime(planDate, settings.morningReminderTime),
    ].filter(date => date > now);
}

function buildReminder(plan, date) {
    const day = toDateString(date) === plan.date ? 'today' : 'tomorrow';
    const time = plan.startTime ? ` at ${formatTime(plan.startTime)}` : '';
    return {
        // The instant is part of the id, so a new time or time zone yields a new reminder.
        id: `${plan.id}:${date.getTime()}`,
        planId: plan.id,
        title: `Campus visit ${day}`,
        body: `You’re visiting ${plan.name} ${day}${time}.`,
        date,
    };
}

/** Returns the nearest reminders of the upcoming plans, at most MAX_SCHEDULED_REMINDERS. */
export function getDueReminders(plans, settings, now) {
    const today = toDateString(now);
    return plans
        .filter(plan => getPlanStatus(plan, today) === 'upcoming')
        .flatMap(plan =>
            getReminderDates(plan.date, settings, now).map(date => buildReminder(plan, date)),
        )
        .sort((a, b) => a.date - b.date)
        .slice(0, MAX_SCHEDULED_REMINDERS);
}

/** Returns the reminders whose time has just passed, and which Android may yet deliver. */
export function getLateReminders(plans, settings, now) {
    const earliestDate = new Date(now - MAX_DELIVERY_DELAY_MS);
    return getDueReminders(plans, settings, earliestDate).filter(({ date }) => date <= now);
}

export function isSameReminder(a, b) {
    return a.id === b.id && a.title === b.title && a.body === b.body;
}
