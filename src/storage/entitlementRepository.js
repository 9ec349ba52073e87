import { createRepository } from './repository';

const ROW_ID = 1;

const repository = createRepository({
    table: 'entitlement',
    fields: ['isPremium', 'productId', 'expiresAt', 'lastCheckedAt'],
    order: 'id',
});

export const entitlementRepository = {
    async getEntitlement(connection) {
        const row = await repository.findRow(connection, {});
        return { ...row, isPremium: row.isPremium === 1 };
    },

    setEntitlement(connection, { isPremium, productId, expiresAt, lastCheckedAt }) {
        const changes = { isPremium: Number(isPremium), productId, expiresAt, lastCheckedAt };
        return repository.updateRow(connection, ROW_ID, changes);
    },
};
