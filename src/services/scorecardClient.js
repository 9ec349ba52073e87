import { z } from 'zod/v3';

import { normalizeQuery, rankSchools } from '../lib/schoolSearch';
import { MAX_NAME_LENGTH } from '../lib/schemas';

export const REQUEST_TIMEOUT_MS = 10_000;

const PAGE_SIZE = 20;

/** Keyed by the tens digit of `school.locale`; 11 to 13 are cities, and so on. */
const SETTINGS_BY_LOCALE_GROUP = { 1: 'city', 2: 'suburb', 3: 'town', 4: 'rural' };

// An absent or out-of-range fact is unknown; it does not invalidate the school.
const optionalCount = z.number().int().nonnegative().nullable().catch(null);

const resultSchema = z.object({
    id: z.number().int(),
    'school.name': z.string().trim().min(1),
    'school.alias': z.string().nullable().catch(null),
    'school.city': z.string().catch(''),
    'school.state': z.string().length(2),
    'school.locale': optionalCount,
    'latest.student.size': optionalCount,
    'latest.admissions.admission_rate.overall': z.number().min(0).max(1).nullable().catch(null),
    'latest.cost.tuition.in_state': optionalCount,
    'latest.cost.tuition.out_of_state': optionalCount,
});

const responseSchema = z.object({ results: z.array(resultSchema) });

function flattenResult(result) {
    return {
        id: result.id,
        name: result['school.name'].replace(/\s+/g, ' ').slice(0, MAX_NAME_LENGTH),
        city: result['school.city'],
        state: result['school.state'],
        enrollment: result['latest.student.size'],
        admissionRate: result['latest.admissions.admission_rate.overall'],
        tuitionInState: result['latest.cost.tuition.in_state'],
        tuitionOutState: result['latest.cost.tuition.out_of_state'],
        setting: SETTINGS_BY_LOCALE_GROUP[Math.floor(result['school.locale'] / 10)] ?? 'unknown',
    };
}

/**
 * Creates the College Scorecard client. Each call sends at most one request, and rejects on a
 * timeout, a network fault, a status other than 200 or a malformed body.
 *
 * @param {{ apiKey: string, baseUrl: string }} options baseUrl is the full `/schools` URL.
 */
export function createScorecardClient({ apiKey, baseUrl }) {
    async function fetchResults(filters, signal) {
        const parameters = new URLSearchParams({
            api_key: apiKey,
            fields: Object.keys(resultSchema.shape).join(),
            per_page: String(PAGE_SIZE),
            ...filters,
        });
        const controller = new AbortController();
        const abortRequest = () => controller.abort();
        const timeoutId = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
        signal?.addEventListener('abort', abortRequest);
        if (signal?.aborted) abortRequest();

        try {
            const response = await fetch(`${baseUrl}?${parameters}`, { signal: controller.signal });
            if (response.status !== 200)
                throw new Error(`Scorecard responded with status ${response.status}`);
            return responseSchema.parse(await response.json()).results;
        } finally {
            clearTimeout(timeoutId);
            signal?.removeEventListener('abort', abortRequest);
        }
    }

    return {
        /** Resolves to the operating schools that match query, best match first. */
        async searchSchools(query, { signal } = {}) {
            const name = normalizeQuery(query);
            if (!name) return [];

            const filters = {
                'school.name': name,
                'school.operating': '1',
                sort: 'latest.student.size:desc',
            };
            const candidates = (await fetchResults(filters, signal)).map(result => ({
                name: result['school.name'],
                alias: result['school.alias'],
                result,
            }));
            return rankSchools(candidates, query).map(({ result }) => flattenResult(result));
        },

        /** Resolves to the school, or null when scorecardId is not listed. */
        async getSchool(scorecardId) {
            const [result] = await fetchResults({ id: String(scorecardId) });
            return result ? flattenResult(result) : null;
        },
    };
}
