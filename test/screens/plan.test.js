import { screen } from '@testing-library/react-native';

import { listPlans } from '../../src/actions/plans';
import { buildSchool, storeCollege, storePlan } from '../factories';
import {
    advanceTime,
    doublePress,
    emitEvent,
    openTab,
    press,
    renderApp,
    selectSchool,
    startPhone,
    typeText,
} from '../renderApp';

const BANNER = 'Reminders are off — enable in Settings';
const HOUR_MS = 60 * 60 * 1000;

let phone;
let notifications;

beforeEach(async () => {
    phone = await startPhone();
    ({ notifications } = phone.services);
});

async function openPlan() {
    await renderApp(phone);
    await openTab('Plan');
}

describe('the form', () => {
    beforeEach(async () => {
        await openPlan();
        await press('Saturday, March 20, 2027');
        await press('Plan a visit');
        typeText('Note', 'Lot B');
        await press('School: Search or add a school');
    });

    test('saves a searched school with the tapped day, a time and the note', async () => {
        await selectSchool('Kenyon College');
        await press('Start time: Add a time');
        typeText('Time', '14:30');
        await press('Set time');

        await doublePress('Save');

        expect(await listPlans(phone.services)).toMatchObject([
            {
                name: 'Kenyon College',
                enrollment: 1700,
                date: '2027-03-20',
                startTime: '14:30',
                note: 'Lot B',
            },
        ]);
        expect(screen.getByText('In 5 days · 2:30 PM · Gambier, OH')).toBeOnTheScreen();
    });

    test('accepts a manually entered school', async () => {
        await press('Add manually');
        typeText('Name', 'Birch College');
        typeText('State', 'me');
        await press('Save');

        expect(screen.getByRole('button', { name: 'School: Birch College' })).toBeOnTheScreen();
        expect(screen.getByLabelText('Note')).toHaveDisplayValue('Lot B');
    });

    test('refuses a past date beside the field and keeps the note', async () => {
        await selectSchool('Kenyon College');
        await press(/^Date:/);
        await press('Sunday, March 14, 2027');

        await press('Save');

        expect(screen.getByText('Choose today or a later date.')).toBeOnTheScreen();
        expect(screen.getByLabelText('Note')).toHaveDisplayValue('Lot B');
    });

    test('says so when the plan is saved without its reminders', async () => {
        jest.spyOn(notifications, 'scheduleReminder').mockRejectedValue(new Error('alarm limit'));
        await selectSchool('Kenyon College');

        await press('Save');

        expect(screen.getByText('Plan saved, but its reminders aren’t set')).toBeOnTheScreen();
    });

    test('saves the plan and shows the banner when permission is denied', async () => {
        notifications.promptAnswer = 'denied';
        await selectSchool('Kenyon College');

        await press('Save');

        expect(screen.getByText('Kenyon College')).toBeOnTheScreen();
        expect(screen.getByText(BANNER)).toBeOnTheScreen();
    });
});

test('the banner opens system settings and goes once permission is granted', async () => {
    notifications.permission = 'denied';
    await storePlan(phone.services);
    await openPlan();

    await press(BANNER);
    expect(phone.services.system.openSettings).toHaveBeenCalledTimes(1);

    notifications.permission = 'granted';
    await emitEvent(() => phone.services.system.emitAppState(true));
    expect(screen.queryByText(BANNER)).toBeNull();
    expect(await notifications.listScheduled()).toHaveLength(2);
});

test('a plan turns past at midnight while the app stays open', async () => {
    await storePlan(phone.services, { date: '2027-03-15' });
    await openPlan();
    expect(screen.getByRole('heading', { name: 'Upcoming' })).toBeOnTheScreen();

    await advanceTime(12 * HOUR_MS);

    expect(screen.getByRole('heading', { name: 'Past' })).toBeOnTheScreen();
});

test('a future plan does not offer Start journal', async () => {
    await storePlan(phone.services, { date: '2027-03-16' });

    await openPlan();

    expect(screen.queryByText('Start journal')).toBeNull();
});

test('a plan journaled on its day moves to Past with Open journal', async () => {
    await storePlan(phone.services, { date: '2027-03-15' });
    await openPlan();

    await press('Start journal');
    await press('Back');

    expect(screen.getByRole('heading', { name: 'Past' })).toBeOnTheScreen();
    expect(screen.getByText('Open journal')).toBeOnTheScreen();
});

test('Start journal warns about a school that is already in the journal', async () => {
    await storeCollege(phone.services, { scorecardId: 7 });
    await storePlan(phone.services, { scorecardId: 7, date: '2027-03-15' });
    await openPlan();

    await press('Start journal');

    expect(screen.getByText('Already in your journal')).toBeOnTheScreen();
});

test('tapping a day shows only its visits', async () => {
    await storePlan(phone.services, { name: 'Thursday College', date: '2027-03-18' });
    await storePlan(phone.services, { name: 'Friday College', date: '2027-03-19' });
    await openPlan();

    await press('Friday, March 19, 2027, 1 visit');

    expect(screen.getAllByText(/day College$/).map(text => text.props.children)).toEqual([
        'Friday College',
    ]);
});

test('a fourth plan opens the Paywall', async () => {
    for (const name of ['A', 'B', 'C']) await storePlan(phone.services, { name });
    await openPlan();

    await press('Add Plan');

    expect(screen.getByText('You’ve used your 3 free planned visits.')).toBeOnTheScreen();
});

test('Add to Calendar opens the dialog and claims nothing that it cannot know', async () => {
    await storePlan(phone.services);
    await openPlan();

    await press(`More options for ${buildSchool().name}`);
    await press('Add to Calendar');

    expect(phone.services.calendar.openEventDialog).toHaveBeenCalledWith(
        expect.objectContaining({ title: 'Campus visit: Alder Grove College' }),
    );
    expect(screen.queryByText('Added to your calendar')).toBeNull();
});

test('tapping a reminder opens Plan', async () => {
    await renderApp(phone);

    await emitEvent(notifications.emitPress);

    expect(screen.getByLabelText('Plan')).toBeSelected();
});
