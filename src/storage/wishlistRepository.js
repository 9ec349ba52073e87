import { SCHOOL_FIELDS } from '../lib/schools';
import { createRepository } from './repository';

export const wishlistRepository = createRepository({
    table: 'wishlist_items',
    fields: ['id', ...SCHOOL_FIELDS, 'addedAt'],
    order: 'added_at DESC, id',
});
