import * as fc from 'fast-check';

import { buildEntries, buildEntry } from '../../../test/factories';
import { getInsights } from '../insights';
import { PROMPT_KEYS } from '../prompts';

const TWO_RATED_COLLEGES = [
    ...buildEntries({ verdict: 3 }, 'a'),
    ...buildEntries({ verdict: 3 }, 'b'),
];

function buildNotes(promptKey, note, collegeIds) {
    return collegeIds.map(collegeId => buildEntry({ collegeId, promptKey, note }));
}

function buildRatings(promptKey, ratings) {
    return ratings.map((rating, index) =>
        buildEntry({ collegeId: String(index), promptKey, rating }),
    );
}

test('is null with one rated college, however many have notes', () => {
    expect(
        getInsights(
            [...buildEntries({ dining: 4, cost: 2 }), ...buildNotes('tour', 'Long', ['b'])],
            2,
        ),
    ).toBeNull();
});

test('lists the twelve prompts in tour order with two rated colleges', () => {
    expect(
        getInsights(TWO_RATED_COLLEGES, 2).promptStatistics.map(({ promptKey }) => promptKey),
    ).toEqual(PROMPT_KEYS);
});

test('takes the note rate over all colleges, and ignores blank notes', () => {
    const entries = [
        ...buildRatings('dining', [4, 5]),
        ...buildNotes('dining', 'ok', ['c']),
        ...buildNotes('dining', ' \n ', ['d']),
    ];

    expect(getInsights(entries, 4).promptStatistics[4]).toEqual({
        promptKey: 'dining',
        averageRating: 4.5,
        ratingCount: 2,
        noteRate: 0.25,
    });
});

describe('Cares most', () => {
    test.each([
        ['20 characters does not count', 'x'.repeat(20), 'verdict'],
        ['21 characters counts', 'x'.repeat(21), 'dining'],
        [
            '20 characters with surrounding spaces does not count',
            `  ${'x'.repeat(20)}  `,
            'verdict',
        ],
    ])('a note of %s', (_, note, expectedKey) => {
        const entries = [...TWO_RATED_COLLEGES, ...buildNotes('dining', note, ['a', 'b', 'c'])];

        expect(getInsights(entries, 3).mostEngagedPromptKey).toBe(expectedKey);
    });

    test('breaks a tie by total note length', () => {
        const entries = [
            ...buildRatings('tour', [3, 3]),
            ...buildRatings('cost', [3, 3]),
            ...buildNotes('cost', 'x', ['c']),
        ];

        expect(getInsights(entries, 3).mostEngagedPromptKey).toBe('cost');
    });

    test('breaks a full tie by tour order', () => {
        expect(
            getInsights([...buildRatings('cost', [3, 3]), ...buildRatings('tour', [3, 3])], 2)
                .mostEngagedPromptKey,
        ).toBe('tour');
    });
});

describe('Toughest on', () => {
    test.each([
        ['skips a prompt with one rating', { tour: [1], cost: [4, 4] }, 'cost'],
        ['compares unrounded averages', { tour: [2, 2, 3], cost: [2, 2, 2, 3, 3, 2, 2] }, 'cost'],
        [
            'prefers the lower unrounded average to more ratings',
            { tour: [2, 2, 3, 2, 2, 3], cost: [2, 2, 2, 3] },
            'cost',
        ],
        ['breaks a tie by the number of ratings', { tour: [2, 2], cost: [2, 2, 2] }, 'cost'],
        ['breaks a full tie by tour order', { cost: [2, 2], tour: [1, 3] }, 'tour'],
    ])('%s', (_, ratingsByPrompt, expectedKey) => {
        const entries = Object.entries(ratingsByPrompt).flatMap(([key, ratings]) =>
            buildRatings(key, ratings),
        );

        expect(getInsights(entries, 7).lowestRatedPromptKey).toBe(expectedKey);
    });

    test('is absent when no prompt has two ratings', () => {
        const entries = [...buildEntries({ tour: 1 }, 'a'), ...buildEntries({ cost: 2 }, 'b')];

        expect(getInsights(entries, 2).lowestRatedPromptKey).toBeNull();
    });
});

test('does not depend on the order of the entries', () => {
    const entryArbitrary = fc.record({
        collegeId: fc.constantFrom('a', 'b', 'c'),
        promptKey: fc.constantFrom(...PROMPT_KEYS),
        rating: fc.option(fc.integer({ min: 1, max: 5 })),
        note: fc.string({ maxLength: 30, size: 'max' }),
    });

    fc.assert(
        fc.property(
            fc.uniqueArray(entryArbitrary, {
                selector: entry => entry.collegeId + entry.promptKey,
                minLength: 8,
            }),
            entries => {
                expect(getInsights([...entries].reverse(), 3)).toEqual(getInsights(entries, 3));
            },
        ),
        { seed: 20270315 },
    );
});
