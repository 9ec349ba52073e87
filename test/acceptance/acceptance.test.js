import fs from 'node:fs';

import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import times from 'lodash/times';

import { countAllRecords } from '../../src/actions/journalData';
import { PROMPTS } from '../../src/lib/prompts';
import { snapshotJournal, storeJournal } from '../backupHelpers';
import {
    grantPremium,
    listCollegeNames,
    storeCollege,
    storeColleges,
    storePhotos,
    storeWishlistItems,
} from '../factories';
import {
    openCollege,
    openTab,
    press,
    pressAddCollege,
    renderApp,
    searchFor,
    startPhone,
    typeText,
} from '../renderApp';

const NO_RECORDS = { colleges: 0, entries: 0, photos: 0, plans: 0, wishlist: 0 };
const PAYWALL_TITLE = 'Room for every campus';

let phone;

beforeEach(async () => {
    phone = await startPhone();
});

function readSharedFile() {
    const [uri] = phone.services.sharing.shareFile.mock.lastCall;
    return { uri, text: fs.readFileSync(new File(uri).path, 'utf8') };
}

test('1. a fresh install shows the empty Journal and holds no records', async () => {
    await renderApp(phone);

    expect(screen.getByText('No visits yet')).toBeOnTheScreen();
    expect(await countAllRecords(phone.services)).toEqual(NO_RECORDS);
});

test('2. a search result becomes a college with its facts and twelve empty cards', async () => {
    await renderApp(phone);

    await pressAddCollege();
    await searchFor('state univ');
    await press(/^Oregon State University/);

    for (const fact of ['30,700', '77%', '$14,000', '$38,000', 'Corvallis, OR · City']) {
        expect(screen.getByText(fact)).toBeOnTheScreen();
    }
    const notes = screen.getAllByLabelText(/ note$/);
    expect(notes.map(note => note.props['aria-label'])).toEqual(
        PROMPTS.map(({ title }) => `${title} note`),
    );
    expect(notes.map(note => note.props.value)).toEqual(Array(12).fill(''));
    expect(screen.queryAllByRole('radio', { checked: true })).toHaveLength(0);
});

test('3. Dining 4 and Academics 2 show an overall score of 3.0 in the Journal', async () => {
    await storeCollege(phone.services);
    await renderApp(phone);

    await openCollege();
    await press('Dining: 4 stars', 'radio');
    await press('Academics: 2 stars', 'radio');
    await press('Back');

    expect(screen.getByRole('button', { name: /^Alder Grove College,/ })).toHaveTextContent(/3\.0/);
});

test('4. + opens the Paywall for a free user with 3 colleges', async () => {
    await storeColleges(phone.services, 3);
    await renderApp(phone);

    await pressAddCollege();

    expect(screen.getByText('You’ve filled your 3 free colleges.')).toBeOnTheScreen();
    expect(await listCollegeNames(phone.services)).toHaveLength(3);
});

test('5. the 11th free photo is refused; after a purchase 15 more fit and the 26th is refused', async () => {
    const { device, services } = phone;
    await storePhotos(phone, await storeCollege(services), 10);
    services.imagePicker.pickPhotos.mockImplementation(async count => ({
        uris: times(count, () => device.writeCacheFile()),
    }));
    await renderApp(phone);
    await openCollege();

    await press('Add photo to Dining');
    expect(screen.getByText('This college has all 10 photos')).toBeOnTheScreen();

    await press('Upgrade');
    await press('Subscribe');
    await press('Choose from library');
    expect(screen.getAllByLabelText(/^Dining photo/)).toHaveLength(25);

    await press('Add photo to Dining');
    expect(screen.getByText('This college has all 25 photos')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull();
});

test('6. Compare refuses a fourth college and draws three polygons on five axes', async () => {
    await grantPremium(phone.services);
    await storeCollege(phone.services, { name: 'Rated College', ratings: { dining: 4 } });
    await storeColleges(phone.services, 3);
    await renderApp(phone);

    await openTab('Compare');
    for (const name of ['College 1', 'College 2', 'College 3']) await press(name, 'checkbox');

    expect(screen.getByText('Compare up to three colleges')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'College 3' })).not.toBeChecked();
    const vertexCounts = screen
        .getAllByTestId('radar-series')
        .map(series => series.find(node => node.props.points).props.points.split(' ').length);
    expect(vertexCounts).toEqual([5, 5, 5]);
});

test('7. the prompt with the lowest average is marked "Toughest on"', async () => {
    await storeColleges(phone.services, 3, { ratings: { academics: 5, dining: 3, cost: 2 } });
    await renderApp(phone);

    await openTab('Compare');

    expect(screen.getByLabelText('Toughest on: Cost & Value, 2.0 on average')).toBeOnTheScreen();
});

test('8. a plan 3 days ahead schedules two reminders, and deleting it cancels both', async () => {
    const { notifications } = phone.services;
    await storeWishlistItems(phone.services, 1);
    await renderApp(phone);

    await openTab('Plan');
    await press('Add Plan');
    await press('School 1, from your wishlist');
    await press('Date: Choose a date');
    await press('Thursday, March 18, 2027');
    await press('Save');
    const dates = (await notifications.listScheduled()).map(reminder => reminder.date);
    expect(dates).toEqual([new Date('2027-03-17T19:00'), new Date('2027-03-18T08:00')]);

    await press('More options for School 1');
    await press('Delete');
    await press('Delete');
    expect(await notifications.listScheduled()).toEqual([]);
});

test('9. offline search falls back to manual entry, which saves the college', async () => {
    phone.services.scorecardClient.mode = 'error';
    await renderApp(phone);

    await pressAddCollege();
    await searchFor('Kenyon College');
    expect(screen.getByText('Search unavailable — add manually')).toBeOnTheScreen();

    await press('Add manually');
    typeText('State', 'oh');
    await press('Save');
    expect(screen.getByLabelText('First Impression note')).toBeOnTheScreen();
    expect(await listCollegeNames(phone.services)).toEqual(['Kenyon College']);
});

test('10. for a free user Export PDF opens the Paywall, and Export My Data shares JSON', async () => {
    await storeCollege(phone.services);
    await renderApp(phone);
    await openTab('Settings');

    await press('Export PDF');
    expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();

    await press('Close');
    await press('Export My Data');
    const { uri, text } = readSharedFile();
    expect(uri).toMatch(/\/Quadnotes-backup-2027-03-15\.json$/);
    expect(JSON.parse(text).colleges).toMatchObject([{ name: 'Alder Grove College' }]);
});

test('11. importing a backup after Delete all data brings everything back', async () => {
    await storeJournal(phone);
    const expectedJournal = await snapshotJournal(phone);
    await renderApp(phone);
    await openTab('Settings');
    await press('Export My Data');
    phone.services.documentPicker.pickFile.mockResolvedValue(
        phone.device.writeCacheFile(readSharedFile().text),
    );

    await press('Delete all data');
    await press('Delete everything');
    expect(await countAllRecords(phone.services)).toEqual(NO_RECORDS);

    await press('Import backup');
    await press('Replace');
    await openTab('Journal');
    expect(screen.getByText('Alder College')).toBeOnTheScreen();
    expect(await snapshotJournal(phone)).toEqual(expectedJournal);
});

test('12. an eleventh wishlist item is blocked with the Paywall', async () => {
    await storeWishlistItems(phone.services, 10);
    await renderApp(phone);

    await openTab('Wishlist');
    await press('Add to Wishlist');

    expect(screen.getByText('You’ve used your 10 free wishlist saves.')).toBeOnTheScreen();
    expect(await countAllRecords(phone.services)).toMatchObject({ wishlist: 10 });
});
