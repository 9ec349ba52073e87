import { grantPremium, storePlan } from '../../../test/factories';
import { launchTestDevice } from '../../../test/testDevice';
import { shiftDate } from '../../lib/dates';
import { planRepository } from '../../storage/planRepository';
import { deleteAllData } from '../journalData';
import { savePlan, startJournalFromPlan } from '../plans';
import { syncReminders } from '../reminders';
import { updateReminderTime } from '../settings';

let device;
let services;

beforeEach(async () => {
    ({ device, services } = await launchTestDevice());
});

async function listScheduled(field) {
    return (await services.notifications.listScheduled()).map(reminder => reminder[field]);
}

test('the plan stores the ids of its scheduled reminders', async () => {
    const plan = await storePlan(services);

    expect(await services.database.read(planRepository.getNotificationIds)).toEqual({
        [plan.id]: await listScheduled('id'),
    });
});

test('a sync with nothing changed makes no schedule or cancel call', async () => {
    await storePlan(services);
    const spies = ['scheduleReminder', 'cancelReminder'].map(name =>
        jest.spyOn(services.notifications, name),
    );

    await syncReminders(services);

    expect(spies.flatMap(spy => spy.mock.calls)).toEqual([]);
});

test('concurrent syncs schedule each reminder once', async () => {
    services.notifications.permission = 'denied';
    await storePlan(services);
    services.notifications.permission = 'granted';
    const scheduleSpy = jest.spyOn(services.notifications, 'scheduleReminder');

    await Promise.all([syncReminders(services), syncReminders(services)]);

    expect(scheduleSpy).toHaveBeenCalledTimes(2);
});

test('editing a plan’s start time updates the text of its reminders', async () => {
    const plan = await storePlan(services, { startTime: '10:00' });

    await savePlan(services, { ...plan, school: plan, startTime: '11:15' });

    expect(await listScheduled('body')).toEqual([
        expect.stringContaining('11:15 AM'),
        expect.stringContaining('11:15 AM'),
    ]);
});

test('changing a reminder time reschedules every upcoming plan', async () => {
    await storePlan(services, { date: '2027-03-18' });
    await storePlan(services, { date: '2027-03-25' });

    await updateReminderTime(services, 'eveningReminderTime', '20:30');

    expect(await listScheduled('date')).toEqual(
        ['17T20:30', '18T08:00', '24T20:30', '25T08:00'].map(
            suffix => new Date(`2027-03-${suffix}`),
        ),
    );
});

test('with 60 upcoming plans only the nearest 48 reminders are scheduled', async () => {
    await grantPremium(services);
    for (let index = 59; index >= 0; index -= 1)
        await storePlan(services, { date: shiftDate('2027-04-01', index) });

    const dates = await listScheduled('date');

    expect([dates.length, dates.at(-1)]).toEqual([48, new Date('2027-04-24T08:00')]);
});

test('a cold start in another time zone reschedules to its wall clock', async () => {
    await storePlan(services, { date: '2027-03-17' });

    setTimeZone('America/New_York');
    await syncReminders(device.launch());

    expect((await listScheduled('date')).map(date => date.toISOString())).toEqual([
        '2027-03-16T23:00:00.000Z',
        '2027-03-17T12:00:00.000Z',
    ]);
});

test('starting the journal cancels the plan’s remaining reminders', async () => {
    const plan = await storePlan(services, { date: '2027-03-16' });
    device.now = new Date('2027-03-16T07:00');

    await startJournalFromPlan(services, plan.id);

    expect(await listScheduled('id')).toEqual([]);
});

test('opening the app just after a reminder’s time does not cancel its late delivery', async () => {
    await storePlan(services, { date: '2027-03-16' });
    device.now = new Date('2027-03-16T08:05');

    await syncReminders(services);

    expect(await listScheduled('date')).toEqual([new Date('2027-03-16T08:00')]);
});

test('Delete all data cancels every reminder', async () => {
    await storePlan(services);

    await deleteAllData(services);

    expect(await listScheduled('id')).toEqual([]);
});

test('a scheduler that throws loses no plan, and the next sync catches up', async () => {
    const scheduleSpy = jest
        .spyOn(services.notifications, 'scheduleReminder')
        .mockRejectedValue(new Error('alarm limit'));
    await storePlan(services);
    scheduleSpy.mockRestore();

    await syncReminders(services);

    expect(await listScheduled('id')).toHaveLength(2);
});
