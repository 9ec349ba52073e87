import {
    buildSchool,
    listCollegeNames,
    storeCollege,
    storeColleges,
    storePhotos,
} from '../../../test/factories';
import { launchTestDevice } from '../../../test/testDevice';
import { LimitError } from '../../lib/errors';
import {
    createCollege,
    deleteCollege,
    findDuplicates,
    getVisit,
    listCollegeSummaries,
    refreshFacts,
    updateVisitDate,
} from '../colleges';
import { countAllRecords } from '../journalData';

const KENYON_ID = 203535;

let phone;
let services;

beforeEach(async () => {
    phone = await launchTestDevice();
    ({ services } = phone);
});

test('a college added late in the evening is dated that local day', async () => {
    phone.device.now = new Date('2027-03-15T23:30');

    const { college } = await getVisit(services, await storeCollege(services));

    expect(college.visitDate).toBe('2027-03-15');
});

test('the journal is ordered by visit date, then by creation time, both descending', async () => {
    await storeCollege(services, { name: 'First' });
    phone.device.now = new Date('2027-03-15T13:00');
    await storeCollege(services, { name: 'Second' });
    await updateVisitDate(
        services,
        await storeCollege(services, { name: 'Earlier visit' }),
        '2027-01-01',
    );

    expect(await listCollegeNames(services)).toEqual(['Second', 'First', 'Earlier visit']);
});

test('the journal loads in one query', async () => {
    for (const id of await storeColleges(services, 3, { ratings: { dining: 4 } }))
        await storePhotos(phone, id, 2);
    phone.device.beforeCall = jest.fn();

    await listCollegeSummaries(services);

    expect(phone.device.beforeCall).toHaveBeenCalledTimes(1);
});

test.each([
    ['the first header photo', ['dining', null, null], 1],
    [
        'the first photo in tour order without a header photo',
        ['verdict', 'dining', 'tour', 'tour'],
        2,
    ],
])('the cover is %s', async (_, promptKeys, expectedIndex) => {
    const id = await storeCollege(services);
    const fileNames = [];
    for (const promptKey of promptKeys) {
        await storePhotos(phone, id, 1, promptKey);
        fileNames.push(
            (await getVisit(services, id)).photos.find(photo => !fileNames.includes(photo.fileName))
                .fileName,
        );
    }

    expect(await listCollegeSummaries(services)).toMatchObject([
        { coverFileName: fileNames[expectedIndex] },
    ]);
});

test('concurrent additions cannot pass the free limit', async () => {
    await storeColleges(services, 2);

    const results = await Promise.allSettled([
        createCollege(services, buildSchool()),
        createCollege(services, buildSchool()),
    ]);

    expect(results.map(result => result.reason)).toEqual([undefined, expect.any(LimitError)]);
});

test('a manually added college has no duplicates', async () => {
    await storeCollege(services);

    expect(await findDuplicates(services, buildSchool())).toEqual({
        college: null,
        wishlistItem: null,
    });
});

test('a NUL character does not cut off the rest of a note', async () => {
    const { entries } = await getVisit(
        services,
        await storeCollege(services, { notes: { dining: 'before\0after' } }),
    );

    expect(entries[0].note).toBe('beforeafter');
});

test('deleting a college removes its entries, photos and files', async () => {
    const id = await storeCollege(services, { ratings: { dining: 4 } });
    await storePhotos(phone, id, 2);

    await deleteCollege(services, id);

    expect(await countAllRecords(services)).toMatchObject({ colleges: 0, entries: 0, photos: 0 });
    expect(phone.device.listFiles('documents')).toEqual([]);
});

test('refreshing facts keeps an edited name', async () => {
    const id = await storeCollege(services, { name: 'My top choice', scorecardId: KENYON_ID });

    await refreshFacts(services, { id, scorecardId: KENYON_ID });

    expect((await getVisit(services, id)).college).toMatchObject({
        name: 'My top choice',
        enrollment: 1700,
        setting: 'rural',
    });
});
