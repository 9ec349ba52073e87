import { fireEvent, screen } from '@testing-library/react-native';

import { getVisit } from '../../src/actions/colleges';
import { storeCollege } from '../factories';
import {
    advanceTime,
    emitEvent,
    flushUpdates,
    openCollege,
    press,
    renderApp,
    startPhone,
    typeText,
} from '../renderApp';
import { failWrites } from '../testDevice';

const SAVE_ERROR = 'Couldn’t save. Your note is still here.';

let phone;
let collegeId;

beforeEach(async () => {
    phone = await startPhone();
    collegeId = await storeCollege(phone.services, { notes: { dining: 'old' } });
    await renderApp(phone);
    await openCollege();
});

async function readStoredNote(services = phone.services) {
    return (await getVisit(services, collegeId)).entries.find(entry => entry.promptKey === 'dining')
        .note;
}

function getDiningNote() {
    return screen.getByLabelText('Dining note');
}

test('the header shows Saving… until the note is written', async () => {
    typeText('Dining note', 'new');
    expect(screen.getByText('Saving…')).toBeOnTheScreen();

    await advanceTime(500);
    expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('a note typed 100 ms before going back is there on reopening', async () => {
    typeText('Dining note', 'Good pasta bar');
    await advanceTime(100);

    await press('Back');
    await openCollege();

    expect(getDiningNote()).toHaveDisplayValue('Good pasta bar');
});

test('a rating whose write finishes after going back reaches the Journal', async () => {
    let finishWrite;
    phone.device.beforeCall = (name, sql) =>
        sql === 'COMMIT' && new Promise(resolve => (finishWrite = resolve));
    await press('Dining: 4 stars', 'radio');
    await press('Back');

    phone.device.beforeCall = () => {};
    await emitEvent(finishWrite);

    expect(screen.getByRole('button', { name: /Overall score 4\.0/ })).toBeOnTheScreen();
});

test('a rating whose write fails after going back is reported', async () => {
    let failWrite;
    phone.device.beforeCall = name =>
        name === 'runAsync' && new Promise((resolve, reject) => (failWrite = reject));
    await press('Dining: 4 stars', 'radio');
    await press('Back');

    failWrites(phone.device);
    await emitEvent(() => failWrite(new Error('disk I/O error')));

    expect(screen.getByText('Couldn’t save your last change')).toBeOnTheScreen();
});

test('a process death during continuous typing loses at most 2 s of text', async () => {
    for (let length = 1; length <= 50; length += 1) {
        typeText('Dining note', 'x'.repeat(length));
        await advanceTime(200);
    }

    expect((await readStoredNote(phone.device.launch())).length).toBeGreaterThanOrEqual(40);
});

test.each([
    ['on blur', () => fireEvent(getDiningNote(), 'blur')],
    ['on backgrounding', () => phone.services.system.emitAppState(false)],
])('a note is written at once %s', async (_, trigger) => {
    typeText('Dining note', 'new');

    await emitEvent(trigger);

    expect(await readStoredNote()).toBe('new');
});

test('a note is written before the camera opens', async () => {
    let noteAtLaunch;
    phone.services.imagePicker.takePhoto.mockImplementation(async () => {
        noteAtLaunch = await readStoredNote();
        return { uris: [] };
    });
    typeText('Dining note', 'new');

    await press('Add photo to Dining');
    await press('Take photo');

    expect(noteAtLaunch).toBe('new');
});

test('a refetch does not overwrite text being typed', async () => {
    typeText('Dining note', 'old and new');

    await emitEvent(() => phone.services.billing.grantSubscription());

    expect(getDiningNote()).toHaveDisplayValue('old and new');
});

test('a failed refetch leaves the journal on screen', async () => {
    phone.device.beforeCall = (name, sql) => {
        if (String(sql).includes('FROM photos')) throw new Error('disk I/O error');
    };

    await emitEvent(() => phone.services.billing.grantSubscription());

    expect(getDiningNote()).toHaveDisplayValue('old');
});

test('a full disk is named as the cause', async () => {
    failWrites(phone.device, 'database or disk is full');

    await press('Dining: 4 stars', 'radio');

    expect(screen.getByText(/^Your phone is out of storage/)).toBeOnTheScreen();
});

describe('after a failed write', () => {
    let restoreWrites;

    beforeEach(async () => {
        restoreWrites = failWrites(phone.device);
        typeText('Dining note', 'old new');
        await advanceTime(500);
        await flushUpdates();
    });

    test('the error is shown, the text stays and the stored note is intact', async () => {
        expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
        expect(getDiningNote()).toHaveDisplayValue('old new');
        expect(await readStoredNote()).toBe('old');
    });

    test('Retry saves the note', async () => {
        restoreWrites();

        await press('Retry');

        expect(await readStoredNote()).toBe('old new');
        expect(screen.queryByText(SAVE_ERROR)).toBeNull();
    });

    test('going back asks first, and staying keeps the text', async () => {
        await press('Back');
        await press('Stay here');

        expect(getDiningNote()).toHaveDisplayValue('old new');
    });

    test('the student can leave anyway', async () => {
        await press('Back');
        await press('Leave anyway');

        expect(screen.getByRole('heading', { name: 'Journal' })).toBeOnTheScreen();
    });

    test('a tapped reminder cannot leave without asking', async () => {
        await emitEvent(phone.services.notifications.emitPress);

        expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
    });
});

test.each([
    [8999, null],
    [9000, '9,000 of 10,000 characters'],
    [10_000, 'This note is full: 10,000 characters is the limit.'],
])('a note of %i characters shows the counter %j', (length, expectedText) => {
    typeText('Dining note', 'x'.repeat(length));

    expect(screen.queryByText(/10,000 characters/)?.props.children ?? null).toBe(expectedText);
});

test('a long note grows inside the view that keeps the caret above the keyboard', () => {
    typeText('Final Verdict note', 'line\n'.repeat(30));

    const scrollView = screen.getByTestId('form-scroll-view');
    expect(scrollView).toContainElement(screen.getByLabelText('Final Verdict note'));
    expect(scrollView.props.bottomOffset).toBeGreaterThan(0);
    expect(screen.getByLabelText('Final Verdict note').props).toMatchObject({
        multiline: true,
        scrollEnabled: false,
        maxLength: 10_000,
    });
});
