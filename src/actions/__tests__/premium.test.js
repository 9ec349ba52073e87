import { addDays } from 'date-fns/addDays';

import { grantPremium } from '../../../test/factories';
import { FAKE_SUBSCRIPTION_DAYS } from '../../../test/fakes/fakeBilling';
import { launchTestDevice } from '../../../test/testDevice';
import { PRODUCT_IDS } from '../../config';
import { deleteAllData } from '../journalData';
import { getEntitlement, purchasePremium, refreshEntitlement } from '../premium';

let device;
let services;

beforeEach(async () => {
    ({ device, services } = await launchTestDevice());
});

test.each(['refuse', 'cancel', 'pending', 'unavailable'])(
    'a purchase in store mode "%s" leaves the entitlement unchanged',
    async mode => {
        const expectedEntitlement = await getEntitlement(services);
        services.billing.mode = mode;

        await purchasePremium(services, PRODUCT_IDS[0]);

        expect(await getEntitlement(services)).toEqual(expectedEntitlement);
    },
);

test.each([
    [FAKE_SUBSCRIPTION_DAYS - 1, true],
    [FAKE_SUBSCRIPTION_DAYS, false],
])(
    'after %i days with the store unreachable, isActive is %s',
    async (dayCount, expectedIsActive) => {
        await grantPremium(services);
        services.billing.mode = 'unavailable';
        device.now = addDays(device.now, dayCount);

        await refreshEntitlement(services);

        expect(await getEntitlement(services)).toMatchObject({ isActive: expectedIsActive });
    },
);

test('a slow "no subscription" answer does not undo a newer purchase', async () => {
    const staleAnswer = await services.billing.getEntitlement();
    jest.spyOn(services.billing, 'getEntitlement').mockImplementation(async () => {
        await purchasePremium(services, PRODUCT_IDS[0]);
        return staleAnswer;
    });

    await refreshEntitlement(services);

    expect(await getEntitlement(services)).toMatchObject({ isActive: true });
});

test('Delete all data keeps the entitlement', async () => {
    await grantPremium(services);

    await deleteAllData(services);

    expect(await getEntitlement(services)).toMatchObject({ isActive: true });
});
