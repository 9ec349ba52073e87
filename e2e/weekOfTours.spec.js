const fs = require('node:fs');

const { PHOTO_PATH } = require('./support/app');
const { expect, test } = require('./support/test');

const FIRST_SCHOOLS = [
    'Kenyon College',
    'Tufts University',
    'Brown University',
    'Rice University',
    'Duke University',
];
const MORE_SCHOOLS = [
    'Yale University',
    'Emory University',
    'Howard University',
    'Pomona College',
    'Amherst College',
];

const PLANNED_DAYS = [
    'Tuesday, March 16, 2027',
    'Wednesday, March 17, 2027',
    'Friday, March 19, 2027',
];

async function addToWishlist(app, names) {
    await app.openTab('Wishlist');
    for (const name of names) {
        await app.press('Add to Wishlist');
        await app.selectSearchResult(name);
        await expect(app.getByRole('button', `Remove ${name}`)).toBeVisible();
    }
}

async function expectPaywall(app, reason) {
    await app.expectText(reason);
    await app.press('Close');
}

async function exportBackup(app) {
    const download = await app.download('Export My Data');
    const { exportedAt, ...backup } = JSON.parse(fs.readFileSync(await download.path(), 'utf8'));
    return { path: await download.path(), backup };
}

test('a week of tours, from an empty install to a lapsed subscription', async ({ app, page }) => {
    await page.clock.install({ time: new Date('2027-03-15T12:00:00-04:00') });
    await app.open();

    await test.step('wishlist five schools and plan three', async () => {
        await addToWishlist(app, FIRST_SCHOOLS);
        for (const [index, day] of PLANNED_DAYS.entries()) {
            await app.openTab('Wishlist');
            await app.press(`Plan Visit to ${FIRST_SCHOOLS[4 - index]}`);
            await app.press('Date: Choose a date');
            await app.pressInSheet(day);
            await app.press('Save');
            await app.expectText(`${index + 1} of 3`);
        }
        await app.press('Add Plan');
        await expectPaywall(app, 'your 3 free planned visits');
    });

    await test.step('journal the first visit on its day, with search failing', async () => {
        await page.clock.setSystemTime(new Date('2027-03-16T10:00:00-04:00'));
        await app.open('scorecard=error');
        await app.openTab('Plan');
        await app.press('Start journal for Duke University');
        await app.expectText('Visited Mar 16, 2027');

        const notes = page.getByRole('textbox', { name: / note$/ });
        for (let index = 0; index < 12; index += 1) {
            const title = (await notes.nth(index).getAttribute('aria-label')).replace(' note', '');
            await app.press(`${title}: ${2 + (index % 4)} stars`, 'radio');
            await notes.nth(index).fill(`Notes about ${title}`);
            if (index >= 10) continue;
            await app.addPhotos(title);
            await expect(app.getByRole('button', `${title} photo 1`)).toBeVisible();
        }
        await app.press('Add photo to The Feeling');
        await app.expectText('This college has all 10 photos');
        await app.press('Done');
    });

    await test.step('reach the college limit', async () => {
        await app.openTab('Journal');
        await app.press('Add College');
        await app.fill('Search colleges', 'Elon University');
        await app.expectText('Search unavailable — add manually');
        await app.press('Add manually');
        await app.fill('State', 'nc');
        await app.press('Save');
        await app.press('Dining: 1 star', 'radio');
        await app.press('Back');
        await app.openTab('Wishlist');
        await app.press('Start Journal for Rice University');
        await app.press('Dining: 2 stars', 'radio');
        await app.press('Back');
        await app.press('Start Journal for Brown University');
        await expectPaywall(app, 'your 3 free colleges');
    });

    await test.step('reach the wishlist limit and subscribe', async () => {
        await app.open();
        await addToWishlist(app, [...MORE_SCHOOLS, 'Williams College', 'Colgate University']);
        await app.press('Add to Wishlist');
        await app.press('Subscribe');
        await app.selectSearchResult('Spelman College');
        await app.press('Start Journal for Spelman College');
        await app.addPhotos('Dining', [PHOTO_PATH, PHOTO_PATH]);
        await expect(app.getByRole('button', 'Dining photo 2')).toBeVisible();
        await app.press('Back');
    });

    await test.step('compare', async () => {
        await app.openTab('Compare');
        await expect(app.getByRole('group', 'Toughest on: Dining, 1.7 on average')).toBeVisible();
    });

    await test.step('export both ways, delete everything and restore identical photos', async () => {
        await app.openTab('Settings');
        await app.press('Export PDF');
        const pdf = await app.download('Share PDF');
        expect(fs.readFileSync(await pdf.path(), 'utf8')).toContain('Notes about Final Verdict');
        await app.press('Back');
        const original = await exportBackup(app);
        expect(original.backup.photos).toHaveLength(12);

        await app.press('Delete all data');
        await app.pressInSheet('Delete everything');
        await app.expectText('All data deleted');
        await app.openTab('Journal');
        await app.expectText('No visits yet');

        await app.openTab('Settings');
        await app.chooseFiles('Import backup', original.path);
        await app.press('Replace');
        await app.expectText('Backup restored');
        expect((await exportBackup(app)).backup).toEqual(original.backup);
    });

    await test.step('let premium lapse', async () => {
        await page.clock.setSystemTime(new Date('2027-05-01T10:00:00-04:00'));
        await app.open();
        await app.expectText('4 of 3');
        await app.press('Add College');
        await expectPaywall(app, 'your 3 free colleges');
        await app.press(/^Duke University/);
        await expect(app.getByRole('textbox', 'Dining note')).toHaveValue('Notes about Dining');
    });
});
