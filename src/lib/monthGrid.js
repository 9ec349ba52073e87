import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import chunk from 'lodash/chunk';

import { shiftDate, toDateString, toLocalDateTime } from './dates';

const DAYS_PER_WEEK = 7;

/** Returns the first day of the month that is monthCount months after date's month. */
export function getMonthStart(date, monthCount = 0) {
    return toDateString(addMonths(toLocalDateTime(`${date.slice(0, 7)}-01`), monthCount));
}

/** Returns the month's weeks, Sunday first, as seven dates each, with null outside the month. */
export function getMonthWeeks(monthStart) {
    const firstDay = toLocalDateTime(monthStart);
    const leadingCount = firstDay.getDay();
    const dayCount = getDaysInMonth(firstDay);
    const cellCount = Math.ceil((leadingCount + dayCount) / DAYS_PER_WEEK) * DAYS_PER_WEEK;
    const cells = Array.from({ length: cellCount }, (_, index) => {
        const dayIndex = index - leadingCount;
        return dayIndex >= 0 && dayIndex < dayCount ? shiftDate(monthStart, dayIndex) : null;
    });
    return chunk(cells, DAYS_PER_WEEK);
}
