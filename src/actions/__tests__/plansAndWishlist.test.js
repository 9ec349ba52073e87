import { buildSchool, storeColleges, storePlan, storeWishlistItems } from '../../../test/factories';
import { launchTestDevice } from '../../../test/testDevice';
import { LimitError, ValidationError } from '../../lib/errors';
import { pickSchool } from '../../lib/schools';
import { deleteCollege, getVisit } from '../colleges';
import { listPlans, savePlan, startJournalFromPlan } from '../plans';
import {
    addWishlistItem,
    listWishlistItems,
    removeWishlistItem,
    restoreWishlistItem,
    startJournalFromWishlist,
} from '../wishlist';

let device;
let services;

beforeEach(async () => {
    ({ device, services } = await launchTestDevice());
});

test('a new plan cannot be dated yesterday', async () => {
    await expect(storePlan(services, { date: '2027-03-14' })).rejects.toThrow(ValidationError);
});

describe('once a plan is past', () => {
    let plan;

    beforeEach(async () => {
        plan = await storePlan(services, { date: '2027-03-15' });
        device.now = new Date('2027-04-01T12:00');
    });

    test('an edit may keep its date', async () => {
        await savePlan(services, { ...plan, school: plan, note: 'Went well' });

        expect(await listPlans(services)).toMatchObject([
            { date: '2027-03-15', note: 'Went well' },
        ]);
    });

    test('an edit may not choose another past date', async () => {
        await expect(
            savePlan(services, { ...plan, school: plan, date: '2027-03-16' }),
        ).rejects.toThrow(ValidationError);
    });

    test('it still counts toward the limit', async () => {
        await storePlan(services, { date: '2027-04-02' });
        await storePlan(services, { date: '2027-04-03' });

        await expect(storePlan(services, { date: '2027-04-04' })).rejects.toThrow(LimitError);
    });

    test('its journal takes the plan’s date', async () => {
        const { college } = await getVisit(services, await startJournalFromPlan(services, plan.id));

        expect(college.visitDate).toBe('2027-03-15');
    });

    test('starting its journal twice creates one college', async () => {
        const [firstId, secondId] = await Promise.all([
            startJournalFromPlan(services, plan.id),
            startJournalFromPlan(services, plan.id),
        ]);

        expect(secondId).toBe(firstId);
    });

    test('deleting its college lets it be journaled again', async () => {
        await deleteCollege(services, await startJournalFromPlan(services, plan.id));

        expect(await listPlans(services)).toMatchObject([{ collegeId: null }]);
    });
});

test('every fact survives wishlist, plan and journal', async () => {
    const school = buildSchool({ scorecardId: 155399 });
    await addWishlistItem(services, school);
    const [item] = await listWishlistItems(services);
    const plan = await storePlan(services, pickSchool(item));

    const { college } = await getVisit(services, await startJournalFromPlan(services, plan.id));

    expect(pickSchool(college)).toEqual(school);
});

test.each([155399, null])(
    'starting a plan’s journal removes the wishlist row with scorecardId %s',
    async scorecardId => {
        await addWishlistItem(services, buildSchool({ scorecardId }));
        await addWishlistItem(services, buildSchool({ name: 'Other College' }));

        await startJournalFromPlan(services, (await storePlan(services, { scorecardId })).id);

        expect(await listWishlistItems(services)).toMatchObject([{ name: 'Other College' }]);
    },
);

test('a wishlist row stays when the college limit blocks its journal', async () => {
    await storeColleges(services, 3);
    await storeWishlistItems(services, 1);
    const [item] = await listWishlistItems(services);

    await expect(startJournalFromWishlist(services, item.id)).rejects.toThrow(LimitError);

    expect(await listWishlistItems(services)).toEqual([item]);
});

test('no limit blocks Undo', async () => {
    await storeWishlistItems(services, 10);
    const [item] = await listWishlistItems(services);
    await removeWishlistItem(services, item.id);
    await storeWishlistItems(services, 1);

    await restoreWishlistItem(services, item);

    expect(await listWishlistItems(services)).toContainEqual(item);
});
