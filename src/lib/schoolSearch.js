import deburr from 'lodash/deburr';

export const MIN_QUERY_LENGTH = 3;

/** The API requires every query word, but these are absent from many official names. */
const OPTIONAL_WORDS = ['the', 'and', 'at', 'in'];

/** Short names in common use that Scorecard's aliases omit or attach to another school. */
const SHORT_NAMES = new Map(
    Object.entries({
        jhu: 'johns hopkins university',
        mizzou: 'university of missouri',
        nyu: 'new york university',
        uc: 'university of california',
        uchicago: 'university of chicago',
        uconn: 'university of connecticut',
        uga: 'university of georgia',
        umd: 'university of maryland',
        umich: 'university of michigan',
        unc: 'university of north carolina',
        usf: 'university of south florida',
        vandy: 'vanderbilt university',
    }),
);

/** Returns the lowercase, unaccented words of text, without possessive endings. */
function tokenizeText(text) {
    return deburr(text.toLowerCase())
        .replace(/['’]s\b|[ʻ‘]/g, '')
        .split(/[^a-z0-9]+/)
        .filter(word => word && !OPTIONAL_WORDS.includes(word));
}

function toPhrase(text) {
    return tokenizeText(text).join(' ');
}

/** Spells "Saint Johns", "St. John's" and "St Johns" alike, as "st john". */
function unifySaints(phrase) {
    return phrase.replace(/\bsaint\b/g, 'st').replace(/\b(st \w+)s\b/g, '$1');
}

function toQueryPhrase(query) {
    const [firstWord = '', ...otherWords] = tokenizeText(query);
    return [SHORT_NAMES.get(firstWord) ?? firstWord, ...otherWords].join(' ');
}

/** Returns the `school.name` parameter for query; empty when query has no searchable word. */
export function normalizeQuery(query) {
    const phrase = toQueryPhrase(query);
    // Official names use both "St" and "Saint", so the request names neither.
    return unifySaints(phrase).replace(/\bst /g, '');
}

/** Returns the name without its campus, then also without "University" or "College". */
function getCoreNames(name) {
    const institution = toPhrase(name.split(/-| at /)[0]);
    return [institution, institution.replace(/^university of | (university|college)\b.*/, '')];
}

/** Returns 0 for the closest kind of match, and higher numbers for looser ones. */
function getMatchRank({ name, alias }, queryPhrase) {
    if (toPhrase(name) === queryPhrase) return 0;

    const query = unifySaints(queryPhrase);
    const fullName = unifySaints(toPhrase(name));
    const aliases = (alias ?? '').split(/[,|;/]|\s{2,}/).map(toPhrase);
    if ([fullName, ...aliases, ...getCoreNames(name)].map(unifySaints).includes(query)) return 1;
    if (fullName.startsWith(`${query} `)) return 2;
    if (fullName.startsWith(query)) return 3;
    return fullName.includes(query) ? 4 : 5;
}

/** Sorts `{ name, alias }` records by match quality, keeping their order within each rank. */
export function rankSchools(schools, query) {
    const queryPhrase = toQueryPhrase(query);
    return [...schools].sort((a, b) => getMatchRank(a, queryPhrase) - getMatchRank(b, queryPhrase));
}
