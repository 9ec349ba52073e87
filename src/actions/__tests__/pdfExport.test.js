import { storeJournal } from '../../../test/backupHelpers';
import {
    buildSchool,
    expirePremium,
    grantPremium,
    storeCollege,
    storePlan,
} from '../../../test/factories';
import { launchTestDevice } from '../../../test/testDevice';
import { LimitError } from '../../lib/errors';
import { listCollegeSummaries } from '../colleges';
import { buildPdfHtml } from '../pdfExport';
import { addWishlistItem } from '../wishlist';

let phone;
let services;

beforeEach(async () => {
    phone = await launchTestDevice();
    ({ services } = phone);
    await grantPremium(services);
});

async function buildHtml(selection) {
    const collegeIds = (await listCollegeSummaries(services)).map(college => college.id);
    const { html } = await buildPdfHtml(services, {
        collegeIds,
        hasPhotos: true,
        hasPlans: true,
        hasWishlist: true,
        ...selection,
    });
    return html;
}

test('a free user cannot build the PDF', async () => {
    await expirePremium(services);

    await expect(buildHtml()).rejects.toThrow(LimitError);
});

test('every field that a student can type is escaped', async () => {
    const text = '<script>"&';
    const school = { name: text, city: text };
    await storeCollege(services, { ...school, notes: { dining: text } });
    await storeCollege(services);
    await storePlan(services, { ...school, note: text });
    await addWishlistItem(services, buildSchool(school));

    const html = await buildHtml();

    expect(html).not.toContain('<script');
    expect(html.split('&lt;script&gt;&quot;&amp;')).toHaveLength(1 + 10);
});

test('colleges are ordered by score', async () => {
    await storeCollege(services, { name: 'Lower', ratings: { cost: 2 } });
    await storeCollege(services, { name: 'Unrated' });
    await storeCollege(services, { name: 'Higher', ratings: { cost: 5 } });

    expect((await buildHtml()).match(/(?<=<h2>)\w+/g)).toEqual(['Higher', 'Lower', 'Unrated']);
});

test('one college has no ranked summary', async () => {
    await storeCollege(services);

    expect(await buildHtml()).not.toContain('ranked');
});

test('nothing that the student left out appears', async () => {
    await storeJournal(phone, 'Private');
    const collegeId = await storeCollege(services);

    expect(
        await buildHtml({ collegeIds: [collegeId], hasPlans: false, hasWishlist: false }),
    ).not.toMatch(/Private|<img/);
});

test('thumbnails are inlined', async () => {
    await storeJournal(phone);

    expect((await buildHtml()).match(/src="data:image\/jpeg;base64,\/9j\//g)).toHaveLength(2);
});

test('a visit date does not move with the time zone', async () => {
    setTimeZone('America/New_York');
    phone.device.now = new Date('2027-03-15T01:00');
    await storeCollege(services);

    setTimeZone('Pacific/Honolulu');

    expect(await buildHtml()).toContain('Visited March 15, 2027');
});
