import { screen } from '@testing-library/react-native';

import { deleteCollege } from '../../src/actions/colleges';
import { getSettings, updateSettings } from '../../src/actions/settings';
import { grantPremium, storeCollege, storeColleges } from '../factories';
import { openTab, press, renderApp, startPhone } from '../renderApp';

let phone;

beforeEach(async () => {
    phone = await startPhone();
});

async function openCompare() {
    await renderApp(phone);
    await openTab('Compare');
}

test('without a rating it shows the empty state', async () => {
    await storeCollege(phone.services, { notes: { dining: 'Only a note' } });

    await openCompare();

    expect(screen.getByText('Rate at least one college to see patterns')).toBeOnTheScreen();
});

test('with one rated college it asks for one more', async () => {
    await storeCollege(phone.services, { ratings: { dining: 4 } });

    await openCompare();

    expect(screen.getByText('Rate one more college to see patterns')).toBeOnTheScreen();
});

test('a screen reader gets each row’s scores, the highest and the unrated', async () => {
    const ids = [
        await storeCollege(phone.services, { name: 'A', ratings: { cost: 2 } }),
        await storeCollege(phone.services, { name: 'B', ratings: { cost: 5 } }),
        await storeCollege(phone.services, { name: 'C', ratings: { dining: 3 } }),
    ];
    await updateSettings(phone.services, { compareSelection: ids });

    await openCompare();

    expect(screen.getByLabelText('Value: A 2.0; B 5.0, highest; C not rated')).toBeOnTheScreen();
});

test('a rating changed in the journal shows on return', async () => {
    await storeCollege(phone.services, { name: 'A', ratings: { cost: 2 } });
    await openCompare();

    await press('Open A');
    await press('Cost & Value: 5 stars', 'radio');
    await press('Back');

    expect(screen.getByLabelText('Value: A 5.0')).toBeOnTheScreen();
});

test('deselecting stores the remaining colleges with the colors they had', async () => {
    const ids = await storeColleges(phone.services, 3, { ratings: { cost: 3 } });
    await updateSettings(phone.services, { compareSelection: ids });
    await openCompare();

    await press('College 1', 'checkbox');

    expect(await getSettings(phone.services)).toMatchObject({
        compareSelection: [ids[1], ids[2]],
        compareSeriesIndexes: { [ids[1]]: 1, [ids[2]]: 2 },
    });
});

test('the stored selection survives deleting one of its colleges', async () => {
    const ids = await storeColleges(phone.services, 3, { ratings: { cost: 3 } });
    await updateSettings(phone.services, { compareSelection: ids.slice(0, 2) });
    await deleteCollege(phone.services, ids[0]);

    await openCompare();

    expect(screen.getByLabelText('Value: College 2 3.0')).toBeOnTheScreen();
});

test('the last selected college cannot be deselected', async () => {
    await storeCollege(phone.services, { name: 'A', ratings: { cost: 2 } });
    await openCompare();

    await press('A', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'A' })).toBeChecked();
});

test('any of 40 colleges can be chosen from the list', async () => {
    await grantPremium(phone.services);
    const ids = await storeColleges(phone.services, 40, { ratings: { cost: 3 } });
    await updateSettings(phone.services, { compareSelection: [ids[0]] });
    await openCompare();

    await press('Choose from all colleges');
    await press('College 40, 3.0', 'checkbox');
    await press('Done');

    expect(screen.getByRole('checkbox', { name: 'College 40' })).toBeChecked();
});
