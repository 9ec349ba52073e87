import { normalizeQuery, rankSchools } from '../src/lib/schoolSearch';
import { SAMPLE_SCHOOLS } from './sampleSchools';

const SLOW_RESPONSE_MS = 6000;

function isMatch({ name, alias = '' }, query) {
    const schoolWords = normalizeQuery(`${name} ${alias}`).split(' ');
    return normalizeQuery(query)
        .split(' ')
        .every(prefix => prefix && schoolWords.some(word => word.startsWith(prefix)));
}

/** A ScorecardClient over the sample schools. `mode` may be set to 'empty', 'error' or 'slow'. */
export function createFakeScorecardClient(mode) {
    async function listSchools() {
        if (client.mode === 'slow')
            await new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
        if (client.mode === 'error') throw new Error('fake Scorecard client is in mode "error"');
        return client.mode === 'empty' ? [] : SAMPLE_SCHOOLS;
    }

    const client = {
        mode,
        searchSchools: async query =>
            rankSchools(
                (await listSchools()).filter(school => isMatch(school, query)),
                query,
            ).slice(0, 20),
        getSchool: async scorecardId =>
            (await listSchools()).find(({ id }) => id === scorecardId) ?? null,
    };
    return client;
}
