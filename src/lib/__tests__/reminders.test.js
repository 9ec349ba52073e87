import * as fc from 'fast-check';

import { buildPlan } from '../../../test/factories';
import { shiftDate } from '../dates';
import { getDueReminders, getReminderDates } from '../reminders';
import { DEFAULT_SETTINGS } from '../schemas';

const getDates = (planDate, now) => getReminderDates(planDate, DEFAULT_SETTINGS, new Date(now));

test.each([
    ['2027-03-18', '2027-03-17'],
    ['2027-04-01', '2027-03-31'],
    ['2028-01-01', '2027-12-31'],
    ['2028-02-29', '2028-02-28'],
    ['2028-03-01', '2028-02-29'],
])(
    'a plan on %s has reminders on the evening of %s and on its own morning',
    (planDate, previousDate) => {
        expect(getDates(planDate, '2027-03-15T12:00')).toEqual([
            new Date(`${previousDate}T19:00`),
            new Date(`${planDate}T08:00`),
        ]);
    },
);

test('skips a reminder whose time is exactly now', () => {
    expect(getDates('2027-03-16', '2027-03-15T19:00')).toEqual([new Date('2027-03-16T08:00')]);
});

test('keeps wall-clock times across a daylight saving change', () => {
    setTimeZone('America/New_York');

    expect(getDates('2027-03-14', '2027-03-10T12:00').map(date => date.toISOString())).toEqual([
        '2027-03-14T00:00:00.000Z',
        '2027-03-14T12:00:00.000Z',
    ]);
});

test('gives ascending future dates for any plan and any times', () => {
    const timeArbitrary = fc
        .tuple(fc.nat(23), fc.nat(59))
        .map(parts => parts.map(part => String(part).padStart(2, '0')).join(':'));
    const now = new Date('2027-03-13T12:00');

    fc.assert(
        fc.property(
            fc.integer({ min: -2, max: 400 }),
            timeArbitrary,
            timeArbitrary,
            (dayOffset, eveningReminderTime, morningReminderTime) => {
                const dates = getReminderDates(
                    shiftDate('2027-03-13', dayOffset),
                    { eveningReminderTime, morningReminderTime },
                    now,
                );
                const times = [now, ...dates].map(Number);
                expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
                if (dayOffset >= 2) expect(dates).toHaveLength(2);
            },
        ),
        { seed: 20270315 },
    );
});

test('names the school and the start time', () => {
    const reminders = getDueReminders(
        [buildPlan({ startTime: '14:00' })],
        DEFAULT_SETTINGS,
        new Date('2027-03-15T12:00'),
    );

    expect(reminders.map(reminder => reminder.body)).toEqual([
        'You’re visiting Alder Grove College tomorrow at 2:00 PM.',
        'You’re visiting Alder Grove College today at 2:00 PM.',
    ]);
});
