import http from 'node:http';

import { createScorecardClient, REQUEST_TIMEOUT_MS } from '../scorecardClient';

const RESULT = {
    id: 155399,
    'school.name': 'Example  State University',
    'school.alias': null,
    'school.city': 'Springfield',
    'school.state': 'KS',
    'school.locale': 12,
    'latest.student.size': 18200,
    'latest.admissions.admission_rate.overall': 0.68,
    'latest.cost.tuition.in_state': 9800,
    'latest.cost.tuition.out_of_state': 24100,
};

let server;
let client;
let requests;
let respond;

function respondWith(results) {
    respond = response => response.end(JSON.stringify({ metadata: {}, results }));
}

beforeEach(async () => {
    requests = [];
    respondWith([RESULT]);
    server = http.createServer((request, response) => {
        requests.push(Object.fromEntries(new URL(request.url, 'http://127.0.0.1').searchParams));
        respond(response);
    });
    await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
    client = createScorecardClient({
        apiKey: 'key',
        baseUrl: `http://127.0.0.1:${server.address().port}/schools`,
    });
});

afterEach(() => {
    jest.useRealTimers();
    server.closeAllConnections();
    server.close();
});

test('flattens a result into the app’s record', async () => {
    expect(await client.searchSchools('example')).toEqual([
        {
            id: 155399,
            name: 'Example State University',
            city: 'Springfield',
            state: 'KS',
            enrollment: 18200,
            admissionRate: 0.68,
            tuitionInState: 9800,
            tuitionOutState: 24100,
            setting: 'city',
        },
    ]);
});

test('sends one request, in which the query is only a name', async () => {
    await client.searchSchools('A&M, api_key="x"');

    expect(requests).toEqual([
        {
            api_key: 'key',
            'school.name': 'a m api key x',
            'school.operating': '1',
            sort: 'latest.student.size:desc',
            per_page: '20',
            fields: Object.keys(RESULT).join(),
        },
    ]);
});

test('sends no request for a query without a searchable word', async () => {
    expect([await client.searchSchools('"*,'), requests]).toEqual([[], []]);
});

test.each([
    [11, 'city'],
    [23, 'suburb'],
    [32, 'town'],
    [43, 'rural'],
    [-3, 'unknown'],
    [2, 'unknown'],
    [null, 'unknown'],
])('maps locale %s to %s', async (locale, setting) => {
    respondWith([{ ...RESULT, 'school.locale': locale }]);

    expect(await client.getSchool(RESULT.id)).toMatchObject({ setting });
});

test('keeps zero and null facts apart', async () => {
    respondWith([
        { ...RESULT, 'latest.student.size': 0, 'latest.admissions.admission_rate.overall': null },
    ]);

    expect(await client.getSchool(RESULT.id)).toMatchObject({ enrollment: 0, admissionRate: null });
});

test('resolves to null for an id that is not listed', async () => {
    respondWith([]);

    expect(await client.getSchool(1)).toBeNull();
});

test.each([403, 429, 500])('rejects status %i without a retry', async status => {
    respond = response => response.writeHead(status).end('{}');

    await expect(client.searchSchools('example')).rejects.toThrow(`status ${status}`);
    expect(requests).toHaveLength(1);
});

test.each(['<html>Wi-Fi login</html>', '{}', '{"results":[{"id":"x"}]}'])(
    'rejects the malformed body %s',
    async body => {
        respond = response => response.end(body);

        await expect(client.searchSchools('example')).rejects.toThrow(/JSON|invalid_type/);
    },
);

test('rejects when the response takes 10 s', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    respond = () => jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

    await expect(client.searchSchools('example')).rejects.toThrow(/aborted/);
});

test('rejects when the caller aborts', async () => {
    const controller = new AbortController();
    respond = () => controller.abort();

    await expect(client.searchSchools('example', { signal: controller.signal })).rejects.toThrow(
        /aborted/,
    );
});
