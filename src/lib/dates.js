/** Dates are `YYYY-MM-DD` and times `HH:mm`, both in local wall-clock time. */
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export function toDateString(dateTime) {
    return format(dateTime, 'yyyy-MM-dd');
}

/** Returns the local instant of date and time. `new Date(date)` would parse it as UTC. */
export function toLocalDateTime(date, time = '00:00') {
    return parseISO(`${date}T${time}`);
}

export function shiftDate(date, dayCount) {
    return toDateString(addDays(toLocalDateTime(date), dayCount));
}

export function formatDate(date, pattern = 'MMM d, yyyy') {
    return format(toLocalDateTime(date), pattern);
}

export function formatLongDate(date) {
    return formatDate(date, 'EEEE, MMMM d, yyyy');
}

export function formatTime(time) {
    return format(toLocalDateTime('2000-01-01', time), 'h:mm a');
}

export function formatRelativeDate(date, today) {
    const dayCount = differenceInCalendarDays(toLocalDateTime(date), toLocalDateTime(today));
    if (dayCount === 0) return 'Today';
    if (dayCount === 1) return 'Tomorrow';
    if (dayCount === -1) return 'Yesterday';
    if (Math.abs(dayCount) > 30) return formatDate(date);
    return dayCount > 0 ? `In ${dayCount} days` : `${-dayCount} days ago`;
}
