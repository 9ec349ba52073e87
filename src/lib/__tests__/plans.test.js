import { buildPlan } from '../../../test/factories';
import { formatRelativeDate, toDateString } from '../dates';
import { getMonthStart, getMonthWeeks } from '../monthGrid';
import { buildCalendarEvent, getPlanStatus } from '../plans';

test.each([
    [{ date: '2027-03-15' }, 'upcoming'],
    [{ date: '2027-03-14' }, 'past'],
    [{ date: '2027-03-15', collegeId: 'a' }, 'journaled'],
])('on March 15 a plan with %j is %s', (overrides, expectedStatus) => {
    expect(getPlanStatus(buildPlan(overrides), '2027-03-15')).toBe(expectedStatus);
});

test('a timed calendar event lasts two hours from its local start time', () => {
    expect(buildCalendarEvent(buildPlan({ startTime: '10:30' }))).toMatchObject({
        allDay: false,
        startDate: new Date('2027-03-18T10:30'),
        endDate: new Date('2027-03-18T12:30'),
    });
});

test('an all-day calendar event has the same date in UTC and in local time', () => {
    const { allDay, startDate } = buildCalendarEvent(buildPlan());

    expect([allDay, toDateString(startDate), startDate.toISOString().slice(0, 10)]).toEqual([
        true,
        '2027-03-18',
        '2027-03-18',
    ]);
});

test('counts calendar days across a daylight saving change', () => {
    expect(formatRelativeDate('2027-03-16', '2027-03-13')).toBe('In 3 days');
});

test('the month after December 31 is January', () => {
    expect(getMonthStart('2027-12-31', 1)).toBe('2028-01-01');
});

test('the grid of a leap February ends on the 29th, a Tuesday', () => {
    expect(getMonthWeeks('2028-02-01').at(-1)).toEqual([
        '2028-02-27',
        '2028-02-28',
        '2028-02-29',
        null,
        null,
        null,
        null,
    ]);
});
