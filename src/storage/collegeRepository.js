import { PROMPT_KEYS } from '../lib/prompts';
import { SCHOOL_FIELDS } from '../lib/schools';
import { createRepository } from './repository';

const repository = createRepository({
    table: 'colleges',
    fields: ['id', ...SCHOOL_FIELDS, 'visitDate', 'createdAt', 'updatedAt'],
    order: 'visit_date DESC, created_at DESC, id',
});

// instr() orders prompt keys by their offset in the bound list; NULL (the header group) is first.
const SUMMARY_QUERY = `
    SELECT ${repository.selectList},
        (SELECT json_group_object(prompt_key, rating) FROM prompt_entries
            WHERE college_id = colleges.id) AS ratings,
        (SELECT count(*) FROM photos WHERE college_id = colleges.id) AS photoCount,
        (SELECT file_name FROM photos WHERE sequence = (
            SELECT sequence FROM photos WHERE college_id = colleges.id
            ORDER BY instr(?, prompt_key), sequence LIMIT 1
        )) AS coverFileName
    FROM colleges ORDER BY ${repository.order}
`;

/** Returns every college with its ratings, photo count and cover, in one query. */
async function listSummaries(connection) {
    const rows = await connection.getAllAsync(SUMMARY_QUERY, [PROMPT_KEYS.join()]);
    return rows.map(({ ratings, ...college }) => ({
        ...college,
        entries: Object.entries(JSON.parse(ratings)).map(([promptKey, rating]) => ({
            promptKey,
            rating,
        })),
    }));
}

export const collegeRepository = { ...repository, listSummaries };
