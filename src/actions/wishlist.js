import { parseFields, schoolSchema } from '../lib/schemas';
import { wishlistRepository } from '../storage/wishlistRepository';
import { insertCollege } from './colleges';
import { assertCapacity } from './limits';

export function listWishlistItems({ database }) {
    return database.read(wishlistRepository.listRows);
}

export function addWishlistItem(services, school) {
    return services.database.transact(async connection => {
        await assertCapacity(services, connection, 'wishlist');
        const addedAt = services.clock.now().toISOString();
        const item = { ...parseFields(schoolSchema, school), id: services.generateId(), addedAt };
        await wishlistRepository.insertRows(connection, [item]);
    });
}

export function removeWishlistItem({ database }, itemId) {
    return database.transact(connection =>
        wishlistRepository.deleteRows(connection, { id: itemId }),
    );
}

/** Undoes removeWishlistItem. No limit applies, because the item is not a new addition. */
export function restoreWishlistItem({ database }, item) {
    return database.transact(async connection => {
        if (await wishlistRepository.findRow(connection, { id: item.id })) return;
        await wishlistRepository.insertRows(connection, [item]);
    });
}

/** Moves the item to the journal, and resolves to the new college's id. */
export function startJournalFromWishlist(services, itemId) {
    return services.database.transact(async connection => {
        const item = await wishlistRepository.findRow(connection, { id: itemId });
        if (!item) throw new Error(`wishlist item ${itemId} does not exist`);
        await wishlistRepository.deleteRows(connection, { id: itemId });
        return insertCollege(services, connection, item);
    });
}
