import { screen } from '@testing-library/react-native';

import { openTab, press, renderApp, selectSchool, startPhone } from '../renderApp';

beforeEach(async () => {
    await renderApp(await startPhone());
    await openTab('Wishlist');
    await press('Find a school');
    await selectSchool('Kenyon College');
});

test('a saved school shows its facts and the count', () => {
    for (const text of ['Kenyon College', '1,700', '31%', '$72,000', '1 of 10']) {
        expect(screen.getByText(text)).toBeOnTheScreen();
    }
});

test('saving it again warns first', async () => {
    await press('Add to Wishlist');
    await selectSchool('Kenyon College');

    expect(screen.getByText('Already on your wishlist')).toBeOnTheScreen();
});

test('Undo brings back a removed school', async () => {
    await press('Remove Kenyon College');
    expect(screen.getByText('No saved schools yet')).toBeOnTheScreen();

    await press('Undo');
    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
});

test('Plan Visit keeps the row and shows the planned date', async () => {
    await press('Plan Visit');
    await press('Date: Choose a date');
    await press('Saturday, March 20, 2027');
    await press('Save');

    await openTab('Wishlist');

    expect(screen.getByText('Planned for Mar 20')).toBeOnTheScreen();
});

test('Start Journal moves the school to the journal without a warning', async () => {
    await press('Start Journal');
    expect(screen.getByLabelText('Dining note')).toBeOnTheScreen();

    await press('Back');
    expect(screen.getByText('No saved schools yet')).toBeOnTheScreen();
});
