import { createSchoolFromScorecard } from '../lib/schools';

export async function searchSchools({ scorecardClient }, query, signal) {
    const records = await scorecardClient.searchSchools(query, { signal });
    return records.map(createSchoolFromScorecard);
}
