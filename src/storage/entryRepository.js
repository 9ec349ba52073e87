import { createRepository } from './repository';

const repository = createRepository({
    table: 'prompt_entries',
    fields: ['id', 'collegeId', 'promptKey', 'rating', 'note', 'updatedAt'],
    order: 'college_id, prompt_key',
});

async function upsertRow(connection, { id, collegeId, promptKey, rating, note, updatedAt }) {
    await connection.runAsync(
        `INSERT INTO prompt_entries (id, college_id, prompt_key, rating, note, updated_at)
        VALUES (?, ?, ?, ?, ?, ?)
        ON CONFLICT (college_id, prompt_key) DO UPDATE
        SET rating = excluded.rating, note = excluded.note, updated_at = excluded.updated_at`,
        [id, collegeId, promptKey, rating, note, updatedAt],
    );
}

export const entryRepository = { ...repository, upsertRow };
