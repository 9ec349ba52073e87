import fs from 'node:fs';

import { screen } from '@testing-library/react-native';

import { getSettings } from '../../src/actions/settings';
import { darkTheme } from '../../src/theme/tokens';
import { exportText, snapshotJournal, storeJournal } from '../backupHelpers';
import { grantPremium, storeCollege } from '../factories';
import { emitEvent, openTab, press, renderApp, startPhone, typeText } from '../renderApp';

let phone;
let services;

beforeEach(async () => {
    phone = await startPhone();
    ({ services } = phone);
    await storeJournal(phone);
    await grantPremium(services);
    await renderApp(phone);
    await openTab('Settings');
});

function offerFile(contents) {
    services.documentPicker.pickFile.mockResolvedValueOnce(phone.device.writeCacheFile(contents));
}

test('the appearance choice is applied and stored', async () => {
    await press('Appearance, System');
    await press('Dark', 'radio');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
        color: darkTheme.colors.text,
    });
    expect(await getSettings(services)).toMatchObject({ appearance: 'dark' });
});

test('a new reminder time moves the scheduled reminder', async () => {
    await press('Morning of, 8:00 AM');
    typeText('Time', '06:45');
    await press('Set time');

    expect((await services.notifications.listScheduled()).at(-1).date).toEqual(
        new Date('2027-03-18T06:45'),
    );
});

test('the privacy statement says what an uninstall does', async () => {
    await press('Privacy');

    expect(screen.getByText(/^Uninstalling Quadnotes deletes your journal/)).toBeOnTheScreen();
});

test('an export never claims that the backup was saved', async () => {
    await press('Export My Data');

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(/saved|exported/i)).toBeNull();
});

test('an export reports missing photos before it is shared', async () => {
    fs.rmSync(phone.device.getPath('documents/photos'), { recursive: true });

    await press('Export My Data');

    expect(screen.getByText('2 photos left out')).toBeOnTheScreen();
});

test('Cancel stops an export before it is shared', async () => {
    let resumeExport;
    phone.device.beforeCall = name =>
        name === 'readBase64' && new Promise(resolve => (resumeExport = resolve));
    await press('Export My Data');

    await press('Cancel');
    await emitEvent(resumeExport);

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
});

test('an invalid file shows "Not a valid backup" with its cause', async () => {
    offerFile('');

    await press('Import backup');

    expect(screen.getByText('Not a valid backup')).toBeOnTheScreen();
    expect(screen.getByText(/^The file is empty\./)).toBeOnTheScreen();
});

describe('with a valid file chosen', () => {
    beforeEach(async () => {
        offerFile(await exportText(phone));
        await storeCollege(services, { name: 'Added later' });
        await press('Import backup');
    });

    test('the sheet shows what the phone and the file hold', () => {
        expect(screen.getByLabelText('Colleges: This phone 2, Backup 1')).toBeOnTheScreen();
    });

    test('declining changes nothing and leaves no staged file', async () => {
        const expectedJournal = await snapshotJournal(phone);

        await press('Cancel');

        expect(await snapshotJournal(phone)).toEqual(expectedJournal);
        expect(phone.device.listFiles('documents/import-staging')).toEqual([]);
    });
});

test('Delete all data lists what will be lost', async () => {
    await press('Delete all data');

    expect(screen.getByLabelText('Photos: Will be lost 2')).toBeOnTheScreen();
    expect(screen.getByText(/can’t be undone/)).toBeOnTheScreen();
});

test('Delete all data removes every file, including an earlier export', async () => {
    await press('Export My Data');

    await press('Delete all data');
    await press('Delete everything');

    expect(phone.device.listFiles('.')).toEqual([]);
});

test('Share PDF shares a named file', async () => {
    await press('Export PDF');
    await press('Share PDF');

    expect(services.sharing.shareFile).toHaveBeenCalledWith(
        expect.stringMatching(/Quadnotes-journal-2027-03-15\.pdf$/),
        expect.objectContaining({ mimeType: 'application/pdf' }),
    );
});

test('Print includes the wishlist only when it is ticked', async () => {
    await press('Export PDF');

    await press('Print');
    await press('Wishlist', 'checkbox');
    await press('Print');

    expect(
        services.printer.printHtml.mock.calls.map(([html]) => html.includes('Alder Wish')),
    ).toEqual([false, true]);
});

test('a PDF needs at least one college', async () => {
    await press('Export PDF');

    await press('Select none');

    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});
