import { addHours } from 'date-fns/addHours';

import { toLocalDateTime } from './dates';
import { formatLocation, getSchoolKey } from './schools';

const TOUR_DURATION_HOURS = 2;

export function getPlanStatus(plan, today) {
    if (plan.collegeId !== null) return 'journaled';
    return plan.date < today ? 'past' : 'upcoming';
}

export function canStartJournal(plan, today) {
    return plan.collegeId === null && plan.date <= today;
}

/** Splits plans, given in ascending date order, into soonest-first and latest-first lists. */
export function partitionPlans(plans, today) {
    const isUpcoming = plan => getPlanStatus(plan, today) === 'upcoming';
    return {
        upcomingPlans: plans.filter(isUpcoming),
        pastPlans: plans.filter(plan => !isUpcoming(plan)).reverse(),
    };
}

/** Maps each school key to the date of its soonest upcoming plan. */
export function getPlannedDatesBySchool(plans, today) {
    const { upcomingPlans } = partitionPlans(plans, today);
    return new Map(upcomingPlans.reverse().map(plan => [getSchoolKey(plan), plan.date]));
}

export function buildCalendarEvent(plan) {
    const isAllDay = plan.startTime === null;
    // Local noon to 13:00 is the same date whether a calendar app reads it as UTC or local time.
    const startDate = toLocalDateTime(plan.date, plan.startTime ?? '12:00');
    return {
        title: `Campus visit: ${plan.name}`,
        location: `${plan.name}, ${formatLocation(plan)}`,
        notes: plan.note,
        allDay: isAllDay,
        startDate,
        endDate: addHours(startDate, isAllDay ? 1 : TOUR_DURATION_HOURS),
    };
}
