import { screen } from '@testing-library/react-native';

import { SAMPLE_SCHOOLS } from '../../dev/sampleSchools';
import { listCollegeNames, storeCollege } from '../factories';
import {
    advanceTime,
    doublePress,
    emitEvent,
    press,
    pressAddCollege,
    renderApp,
    searchFor,
    selectSchool,
    startPhone,
    typeText,
} from '../renderApp';
import { failWrites } from '../testDevice';

const KENYON = SAMPLE_SCHOOLS.find(school => school.name === 'Kenyon College');

let phone;
let searchSpy;

beforeEach(async () => {
    phone = await startPhone();
    searchSpy = jest.spyOn(phone.services.scorecardClient, 'searchSchools');
    await renderApp(phone);
    await pressAddCollege();
});

test('two characters send no request', async () => {
    await searchFor(' ke ');

    expect(searchSpy).not.toHaveBeenCalled();
});

test('only the text after a 400 ms pause is sent', async () => {
    typeText('Search colleges', 'ken');
    await advanceTime(399);

    await searchFor('kenyon');

    expect(searchSpy.mock.calls.map(([query]) => query)).toEqual(['kenyon']);
});

test('a late response to an older query is discarded', async () => {
    let resolveOldSearch;
    searchSpy.mockImplementationOnce(() => new Promise(resolve => (resolveOldSearch = resolve)));
    await searchFor('kenyon');
    await searchFor('duke');

    await emitEvent(() => resolveOldSearch([KENYON]));

    expect(screen.getByText('Duke University')).toBeOnTheScreen();
    expect(screen.queryByText('Kenyon College')).toBeNull();
});

test('a slow search shows a spinner', async () => {
    phone.services.scorecardClient.mode = 'slow';

    await searchFor('kenyon');

    expect(screen.getByLabelText('Searching')).toBeOnTheScreen();
});

test('no matches is not reported as unavailable', async () => {
    await searchFor('zzzz');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test('a failed search keeps the text and is not retried', async () => {
    phone.services.scorecardClient.mode = 'error';

    await searchFor('kenyon');
    await advanceTime(60_000);

    expect(screen.getByLabelText('Search colleges')).toHaveDisplayValue('kenyon');
    expect(searchSpy).toHaveBeenCalledTimes(1);
});

test('a double tap on a result creates one college', async () => {
    await searchFor('kenyon');

    await doublePress(/^Kenyon College/);

    expect(await listCollegeNames(phone.services)).toEqual(['Kenyon College']);
});

test('Back from a new college returns to the Journal', async () => {
    await selectSchool('Kenyon College');

    await press('Back');

    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

describe('with the school already in the journal', () => {
    beforeEach(async () => {
        await storeCollege(phone.services, {
            name: 'Kenyon College',
            scorecardId: KENYON.id,
            notes: { dining: 'Earlier visit' },
        });
        await selectSchool('Kenyon College');
    });

    test('the warning can open it', async () => {
        await press('Open journal');

        expect(screen.getByLabelText('Dining note')).toHaveDisplayValue('Earlier visit');
    });

    test('the warning can add it anyway', async () => {
        await press('Add anyway');

        expect(await listCollegeNames(phone.services)).toHaveLength(2);
    });
});

describe('manual entry', () => {
    beforeEach(() => press('Add manually'));

    test('names each invalid field and keeps the typed text', async () => {
        typeText('State', 'Ohio');

        await press('Save');

        expect(screen.getByText('Enter the college’s name.')).toBeOnTheScreen();
        expect(screen.getByText('Enter the two-letter state code, like OH.')).toBeOnTheScreen();
        expect(screen.getByLabelText('State')).toHaveDisplayValue('Ohio');
    });

    test('keeps the form after a failed write', async () => {
        typeText('Name', 'Kenyon');
        typeText('State', 'OH');
        failWrites(phone.device);

        await press('Save');

        expect(screen.getByText('Couldn’t save. What you typed is still here.')).toBeOnTheScreen();
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kenyon');
    });

    test('asks before typed text is discarded', async () => {
        typeText('Name', 'Kenyon');

        await press('Back');

        expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    });
});
