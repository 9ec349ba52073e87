import times from 'lodash/times';

import { createCollege, listCollegeSummaries, saveEntries } from '../src/actions/colleges';
import { addPhotos } from '../src/actions/photos';
import { listPlans, savePlan } from '../src/actions/plans';
import { refreshEntitlement } from '../src/actions/premium';
import { addWishlistItem } from '../src/actions/wishlist';

export function buildSchool(overrides) {
    return {
        scorecardId: null,
        name: 'Alder Grove College',
        city: 'Alder Grove',
        state: 'VT',
        enrollment: 2850,
        admissionRate: 0.34,
        tuitionInState: 31400,
        tuitionOutState: 48900,
        setting: 'town',
        ...overrides,
    };
}

export function buildEntry(overrides) {
    return { collegeId: 'a', promptKey: 'dining', rating: null, note: '', ...overrides };
}

/** Builds one entry for each prompt key of ratings. */
export function buildEntries(ratings, collegeId = 'a') {
    return Object.entries(ratings).map(([promptKey, rating]) =>
        buildEntry({ collegeId, promptKey, rating }),
    );
}

export function buildPlan(overrides) {
    return {
        ...buildSchool(),
        id: 'plan',
        date: '2027-03-18',
        startTime: null,
        note: '',
        collegeId: null,
        ...overrides,
    };
}

export async function grantPremium(services) {
    services.billing.grantSubscription();
    await refreshEntitlement(services);
}

export async function expirePremium(services) {
    services.billing.expireSubscription();
    await refreshEntitlement(services);
}

/** Stores a college with `ratings` and `notes` by prompt key, and resolves to its id. */
export async function storeCollege(services, { ratings = {}, notes = {}, ...school } = {}) {
    const collegeId = await createCollege(services, buildSchool(school));
    const entries = Object.keys({ ...ratings, ...notes }).map(promptKey =>
        buildEntry({ promptKey, rating: ratings[promptKey] ?? null, note: notes[promptKey] ?? '' }),
    );
    await saveEntries(services, collegeId, entries);
    return collegeId;
}

/** Stores "College 1" to "College N", and resolves to their ids. */
export function storeColleges(services, count, options) {
    return Promise.all(
        times(count, index => storeCollege(services, { name: `College ${index + 1}`, ...options })),
    );
}

export function storePhotos({ device, services }, collegeId, count, promptKey = 'dining') {
    return addPhotos(
        services,
        { collegeId, promptKey },
        times(count, () => device.writeCacheFile()),
    );
}

/** Stores a plan and resolves to it. */
export async function storePlan(
    services,
    { date = '2027-03-18', startTime = null, note = '', ...school } = {},
) {
    const previousIds = (await listPlans(services)).map(plan => plan.id);
    await savePlan(services, { school: buildSchool(school), date, startTime, note });
    return (await listPlans(services)).find(plan => !previousIds.includes(plan.id));
}

export function storeWishlistItems(services, count) {
    return Promise.all(
        times(count, index =>
            addWishlistItem(services, buildSchool({ name: `School ${index + 1}` })),
        ),
    );
}

export async function listCollegeNames(services) {
    return (await listCollegeSummaries(services)).map(college => college.name);
}
