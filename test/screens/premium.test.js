import { screen } from '@testing-library/react-native';

import { PRODUCT_IDS } from '../../src/config';
import { grantPremium, storeCollege, storeColleges, storePhotos } from '../factories';
import { FAKE_SUBSCRIPTION_DAYS } from '../fakes/fakeBilling';
import {
    advanceTime,
    doublePress,
    emitEvent,
    flushUpdates,
    openCollege,
    openTab,
    press,
    pressAddCollege,
    renderApp,
    startPhone,
    typeText,
} from '../renderApp';

const DAY_MS = 24 * 60 * 60 * 1000;

let phone;
let billing;

beforeEach(async () => {
    phone = await startPhone();
    ({ billing } = phone.services);
});

async function openPaywall(mode) {
    await storeColleges(phone.services, 3);
    billing.mode = mode;
    await renderApp(phone);
    await pressAddCollege();
}

test('a purchase closes the paywall and resumes the blocked action', async () => {
    await openPaywall();

    await press('Subscribe');

    expect(screen.getByLabelText('Search colleges')).toBeOnTheScreen();
});

test('closing the paywall does not resume the blocked action', async () => {
    await openPaywall();

    await press('Close');

    expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

test('a double tap on Subscribe starts one purchase, of the selected product', async () => {
    await openPaywall('pending');
    const purchaseSpy = jest.spyOn(billing, 'purchase');

    await press('Monthly, $2.99 / month', 'radio');
    await doublePress('Subscribe');

    expect(purchaseSpy.mock.calls).toEqual([[PRODUCT_IDS[1]]]);
});

test.each([
    ['refuse', 'The purchase didn’t go through'],
    ['cancel', 'Purchase cancelled'],
    ['pending', 'Waiting for approval'],
    ['purchasing', 'Purchasing…'],
])('store mode "%s" shows "%s"', async (mode, expectedText) => {
    await openPaywall(mode);

    await press('Subscribe');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a parent’s later approval resumes the blocked action', async () => {
    await openPaywall('pending');
    await press('Subscribe');

    await emitEvent(billing.grantSubscription);

    expect(await screen.findByLabelText('Search colleges')).toBeOnTheScreen();
});

test('Retry loads the prices once the store is reachable', async () => {
    await openPaywall('unavailable');
    billing.mode = undefined;

    await press('Retry');

    expect(screen.getByText('$14.99 / year')).toBeOnTheScreen();
});

test('restoring without a subscription says so', async () => {
    await openPaywall();

    await press('Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('Restore purchases in Settings brings back a subscription', async () => {
    billing.grantSubscription();
    billing.mode = 'unavailable';
    await renderApp(phone);
    await openTab('Settings');
    billing.mode = undefined;

    await press('Restore purchases');

    expect(screen.getByRole('button', { name: /^Premium,/ })).toBeOnTheScreen();
});

test('a premium user is offered Manage subscription', async () => {
    await grantPremium(phone.services);
    await renderApp(phone);
    await openTab('Settings');

    await press(/^Premium,/);
    await press('Manage subscription');

    expect(phone.services.system.openUrl).toHaveBeenCalledWith(billing.getManagementUrl());
});

test('a store that never answers does not delay launch', async () => {
    billing.mode = 'slow';

    await renderApp(phone);

    expect(screen.getByText('No visits yet')).toBeOnTheScreen();
});

test('premium ends at expiresAt while the app is open and the store is unreachable', async () => {
    await grantPremium(phone.services);
    await storeCollege(phone.services);
    billing.mode = 'unavailable';
    await renderApp(phone);

    await advanceTime(FAKE_SUBSCRIPTION_DAYS * DAY_MS);
    await flushUpdates();

    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

describe('after a lapse with 5 colleges and 20 photos', () => {
    beforeEach(async () => {
        await grantPremium(phone.services);
        const ids = await storeColleges(phone.services, 5);
        await storePhotos(phone, ids[4], 20);
        await renderApp(phone);
        await emitEvent(billing.expireSubscription);
    });

    test('every college and photo stays viewable', async () => {
        expect(screen.getAllByText(/^College \d$/)).toHaveLength(5);

        await openCollege('College 5');
        expect(screen.getAllByLabelText(/^Dining photo/)).toHaveLength(20);
    });

    test('a note stays editable', async () => {
        await openCollege('College 5');

        typeText('Dining note', 'Still mine');
        await press('Back');
        await openCollege('College 5');

        expect(screen.getByLabelText('Dining note')).toHaveDisplayValue('Still mine');
    });

    test('a new college is blocked', async () => {
        await pressAddCollege();

        expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    });

    test('a new photo is blocked', async () => {
        await openCollege('College 5');

        await press('Add photo to Dining');

        expect(screen.getByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
    });
});
