import { buildSchool } from '../../../test/factories';
import { formatPercent } from '../format';
import { parseFields, schoolDetailsSchema } from '../schemas';
import { getFacts, getInitials } from '../schools';
import { normalizeQuery, rankSchools } from '../schoolSearch';

function rankNames(names, query) {
    const schools = names.map(text => ({ name: text.split('=')[0], alias: text.split('=')[1] }));
    return rankSchools(schools, query).map(school => school.name);
}

test.each([
    ['  The Ohio State University ', 'ohio state university'],
    ['University of California, "Berkeley"*', 'university of california berkeley'],
    ['Washington and Lee', 'washington lee'],
    ['Universidad del Sagrado Corazón', 'universidad del sagrado corazon'],
    ['Hawaiʻi Pacific', 'hawaii pacific'],
    ['St. Mary’s College', 'mary college'],
    ['saint marys college', 'mary college'],
    ['UNC chapel hill', 'university of north carolina chapel hill'],
    ['constructor', 'constructor'],
    ['?!,', ''],
])('normalizes the query %j to %j', (query, expectedQuery) => {
    expect(normalizeQuery(query)).toBe(expectedQuery);
});

test.each([
    [
        'an exact name',
        ['University of Illinois Chicago', 'University of Chicago'],
        'university of chicago',
    ],
    ['an alias', ['Mitchell College', 'Massachusetts Institute of Technology=MIT, M.I.T.'], 'mit'],
    ['the name without its type', ['Brown Mackie Institute', 'Brown University'], 'brown'],
    [
        'a name that starts with the query',
        ['North Central College', 'Central Michigan Institute'],
        'central',
    ],
])('ranks %s first', (_, names, query) => {
    expect(rankNames(names, query)[0]).toBe(names[1].split('=')[0]);
});

test('keeps the order by size among equal matches', () => {
    const names = ['Purdue University-Main Campus', 'Purdue University-Calumet'];

    expect(rankNames(names, 'purdue')).toEqual(names);
});

test('shows an unknown fact as a dash and zero as a value', () => {
    const facts = getFacts(buildSchool({ enrollment: 0, admissionRate: null, tuitionInState: 0 }));

    expect(facts.map(fact => fact.value)).toEqual(['0', '—', '$0', '$48,900']);
});

test('rounds a percentage half up', () => {
    expect(formatPercent(0.285)).toBe('29%');
});

test('takes initials from the first two significant words', () => {
    expect(getInitials('The University of Texas at Austin')).toBe('UT');
});

test('trims manual details and stores the state in upper case', () => {
    expect(
        parseFields(schoolDetailsSchema, { name: ' Kenyon ', city: ' ', state: ' oh ' }),
    ).toEqual({ name: 'Kenyon', city: '', state: 'OH' });
});

test.each([
    ['name', '   '],
    ['name', 'x'.repeat(121)],
    ['state', ''],
    ['state', 'Ohio'],
    ['state', 'O1'],
])('rejects the %s %j by field', (field, value) => {
    const details = { name: 'Kenyon', city: '', state: 'OH', [field]: value };

    expect(() => parseFields(schoolDetailsSchema, details)).toThrow(`invalid fields: ${field}`);
});
