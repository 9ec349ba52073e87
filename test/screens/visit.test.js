import { fireEvent, screen } from '@testing-library/react-native';

import { getVisit } from '../../src/actions/colleges';
import { pickPhotos } from '../../src/actions/photos';
import { listCollegeNames, storeCollege, storePhotos } from '../factories';
import {
    addPhotoFromLibrary,
    emitEvent,
    openCollege,
    press,
    renderApp,
    selectSchool,
    startPhone,
    typeText,
} from '../renderApp';

let phone;

beforeEach(async () => {
    phone = await startPhone();
});

async function openVisit({ photoCount = 0, ...college } = {}) {
    const collegeId = await storeCollege(phone.services, college);
    await storePhotos(phone, collegeId, photoCount);
    await renderApp(phone);
    await openCollege();
    return collegeId;
}

test('clearing the only rating removes the score', async () => {
    await openVisit({ ratings: { dining: 4 } });

    await press('Clear Dining rating');

    expect(screen.getByLabelText('Not rated yet')).toBeOnTheScreen();
});

test('a star gives a haptic', async () => {
    await openVisit();

    await press('Dining: 1 star', 'radio');

    expect(phone.services.haptics.playLightImpact).toHaveBeenCalledTimes(1);
});

test('scrolling shows the jump chips, with the rated prompts ticked', async () => {
    await openVisit({ ratings: { dining: 4 } });

    fireEvent.scroll(screen.getByTestId('form-scroll-view'), {
        nativeEvent: { contentOffset: { y: 400 } },
    });

    expect(screen.getAllByLabelText(/^Jump to/)).toHaveLength(12);
    expect(screen.getAllByLabelText(/^Jump to .*, rated$/)).toEqual([
        screen.getByLabelText('Jump to Dining, rated'),
    ]);
});

test('the visit date can be changed', async () => {
    await openVisit();

    await press('Visited Mar 15, 2027');
    await press('Previous month');
    await press('Sunday, February 28, 2027');

    expect(screen.getByText('Visited Feb 28, 2027')).toBeOnTheScreen();
});

test('a visit dated in New York keeps its date in Honolulu', async () => {
    setTimeZone('America/New_York');
    jest.setSystemTime(new Date('2027-03-15T01:00'));
    await storeCollege(phone.services);
    setTimeZone('Pacific/Honolulu');

    await renderApp(phone);
    expect(screen.getByText('Alder Grove, VT · Mar 15, 2027')).toBeOnTheScreen();

    await openCollege();
    expect(screen.getByText('Visited Mar 15, 2027')).toBeOnTheScreen();
});

describe('the menu', () => {
    test('Edit details renames the college', async () => {
        await openVisit();

        await press('More options');
        await press('Edit details');
        typeText('Name', 'Birch College');
        await press('Save');

        expect(screen.getByRole('heading', { name: 'Birch College' })).toBeOnTheScreen();
    });

    test('Find school facts attaches a search result and keeps the notes', async () => {
        await openVisit({ notes: { dining: 'Pasta' } });

        await press('More options');
        await press('Find school facts');
        await selectSchool('Kenyon College');

        expect(screen.getByText('Gambier, OH · Rural')).toBeOnTheScreen();
        expect(screen.getByLabelText('Dining note')).toHaveDisplayValue('Pasta');
    });

    test('a failed Refresh facts leaves the old values', async () => {
        await openVisit({ scorecardId: 1 });
        phone.services.scorecardClient.mode = 'error';

        await press('More options');
        await press('Refresh facts');

        expect(screen.getByText('Couldn’t refresh facts')).toBeOnTheScreen();
        expect(screen.getByText('2,850')).toBeOnTheScreen();
    });

    test('Delete College returns to the Journal without it', async () => {
        await openVisit();
        typeText('Dining note', 'unsaved');

        await press('More options');
        await press('Delete College');
        await press('Delete');

        expect(screen.getByText('No visits yet')).toBeOnTheScreen();
    });

    test('Android’s Back closes the confirmation and deletes nothing', async () => {
        await openVisit();
        await press('More options');
        await press('Delete College');

        await emitEvent(phone.services.system.emitBack);

        expect(screen.getByLabelText('Dining note')).toBeOnTheScreen();
        expect(await listCollegeNames(phone.services)).toHaveLength(1);
    });
});

describe('photos', () => {
    test('the header’s camera adds a photo without a prompt', async () => {
        const collegeId = await openVisit();

        await press('Add photo');
        await press('Take photo');

        expect(screen.getByLabelText('Around campus photo 1')).toBeOnTheScreen();
        expect((await getVisit(phone.services, collegeId)).photos).toMatchObject([
            { promptKey: null },
        ]);
    });

    test('a denied camera explains itself and links to system settings', async () => {
        await openVisit();
        phone.services.imagePicker.takePhoto.mockResolvedValue({ isDenied: true, uris: [] });

        await press('Add photo to Dining');
        await press('Take photo');
        await press('Open Settings');

        expect(phone.services.system.openSettings).toHaveBeenCalledTimes(1);
    });

    test('an unreadable image is named as the cause', async () => {
        await openVisit();
        phone.services.imagePicker.pickPhotos.mockResolvedValue({
            uris: [phone.device.writeCacheFile('text')],
        });

        await addPhotoFromLibrary();

        expect(
            screen.getByText('The file isn’t an image that Quadnotes can read.'),
        ).toBeOnTheScreen();
    });

    test('a photo that met a full disk is added by Retry', async () => {
        await openVisit();
        phone.device.beforeCall = name => {
            if (name === 'moveFromUri') throw new Error('ENOSPC: no space left on device');
        };
        await addPhotoFromLibrary();
        phone.device.beforeCall = () => {};

        await press('Retry');

        expect(screen.getByLabelText('Dining photo 1')).toBeOnTheScreen();
    });

    test('a shot taken while Android ended the app is on its prompt after relaunch', async () => {
        const collegeId = await storeCollege(phone.services);
        await pickPhotos(phone.services, { collegeId, promptKey: 'dining' }, 'camera');
        const services = phone.device.launch();
        services.imagePicker.getPendingUris.mockResolvedValueOnce([phone.device.writeCacheFile()]);

        await renderApp({ services });

        expect(await screen.findByLabelText('Dining photo 1')).toBeOnTheScreen();
    });

    test('a missing file is labelled as missing', async () => {
        await openVisit({ photoCount: 1 });

        fireEvent(screen.getAllByTestId('photo-image').at(-1), 'error', {
            nativeEvent: { error: 'not found' },
        });

        expect(screen.getByLabelText('Dining photo 1')).toHaveTextContent(/Missing/);
    });

    test('the viewer opens at the tapped photo and moves to the next', async () => {
        await openVisit({ photoCount: 3 });

        await press('Dining photo 2');
        expect(screen.getByText('2 of 3')).toBeOnTheScreen();

        await press('Next photo');
        expect(screen.getByText('3 of 3')).toBeOnTheScreen();
    });

    test('deleting the last photo closes the viewer and removes its files', async () => {
        await openVisit({ photoCount: 1 });

        await press('Dining photo 1');
        await press('Delete photo');
        await press('Delete');

        expect(screen.getByLabelText('Dining note')).toBeOnTheScreen();
        expect(phone.device.listFiles('documents')).toEqual([]);
    });
});
