import range from 'lodash/range';

import { shiftDate } from '../src/lib/dates';
import { PROMPT_KEYS } from '../src/lib/prompts';
import { createSchoolFromScorecard } from '../src/lib/schools';
import { SAMPLE_SCHOOLS } from './sampleSchools';

export const SAMPLE_PHOTO_SIZE = { width: 1600, height: 1200 };

const LONG_NAME =
    'The Northwestern Polytechnic Institute and State University of Agricultural, Mechanical and Liberal Arts at Lake Geneva';

const SAMPLE_VISITS = [
    {
        name: 'Kenyon College',
        ratings: [5, 4, 5, 4, 4, 3, null, 5, 3, 4, null, 5],
        notes: {
            firstImpression:
                'Stone halls along one long path, everyone outside. Felt smaller than I expected, in a good way.',
            academics: 'Sat in on a seminar with 14 people. The professor knew every name.',
            dining: 'Pasta bar was good. Main hall closes at 8, but the café stays open late.',
            verdict: 'Pro: the writing program. Con: an hour from a city. Applying.',
        },
        photoPromptKeys: ['firstImpression', 'firstImpression', 'dining', 'dining', 'dining'],
    },
    {
        name: 'Boston University',
        ratings: [4, 2, 3, 3, 3, 5, 4, 5, 2, 4, 3, null],
        notes: {
            academics: 'Intro lectures are big, but labs are capped at 20.',
            location: 'The train runs right through campus.',
        },
        photoPromptKeys: [],
    },
    {
        name: 'Middlebury College',
        ratings: [3, 3, 5, 2, 2, 3, 3, 2, null, 5, null, null],
        notes: { academics: 'Language houses sound amazing. Ask about study abroad credit.' },
        photoPromptKeys: [],
    },
];

const SAMPLE_PLANS = [
    { name: 'Tufts University', dayOffset: 0, startTime: '10:30', note: '' },
    {
        name: 'Brown University',
        dayOffset: 3,
        startTime: '14:00',
        note: 'Meet at the campus center. Ask about the open curriculum.',
    },
    { name: 'Amherst College', dayOffset: -7, startTime: null, note: '' },
];

const SAMPLE_WISHLIST = ['Brown University', 'Rice University', 'Pomona College'];

function buildLargeSeed(count = 200) {
    const getName = index => SAMPLE_SCHOOLS[index % SAMPLE_SCHOOLS.length].name;
    return {
        visits: range(count).map(index => ({
            name: getName(index),
            ratings: PROMPT_KEYS.map(
                (_, promptIndex) => 1 + ((index * 7 + promptIndex * (index + 3)) % 5),
            ),
            notes: Object.fromEntries(
                PROMPT_KEYS.map(key => [
                    key,
                    'The guide had a lot to say about this. '.repeat(1 + (index % 6)),
                ]),
            ),
            photoPromptKeys: range(25).map(
                photoIndex => PROMPT_KEYS[photoIndex % PROMPT_KEYS.length],
            ),
        })),
        plans: range(count).map(index => ({
            name: getName(index),
            dayOffset: index - Math.floor(count / 4),
            startTime: '10:00',
            note: '',
        })),
        wishlist: range(Math.min(count, 40)).map(getName),
    };
}

/** The cases that break layouts: a very long name, equal names and scores, missing axes and files. */
function buildEdgeSeed() {
    const visit = {
        name: LONG_NAME,
        ratings: [4, 3, null, 5, 4, 3, 4, 4, null, null, 5, 4],
        notes: {},
        photoPromptKeys: [],
    };
    return {
        visits: [
            { ...visit, photoPromptKeys: ['dining'] },
            { ...visit, name: 'Duke University' },
            { ...visit, name: 'Duke University' },
        ],
        plans: [{ name: LONG_NAME, dayOffset: 0, startTime: '09:00', note: '' }],
        wishlist: [LONG_NAME],
    };
}

const SEED_BUILDERS = {
    sample: count => ({
        visits: SAMPLE_VISITS.slice(0, count),
        plans: SAMPLE_PLANS.slice(0, count),
        wishlist: SAMPLE_WISHLIST,
    }),
    large: buildLargeSeed,
    edge: buildEdgeSeed,
};

function findSchool(name) {
    const record = SAMPLE_SCHOOLS.find(school => school.name === name) ?? {
        ...SAMPLE_SCHOOLS[0],
        id: 1,
        name,
        admissionRate: null,
    };
    return createSchoolFromScorecard(record);
}

/** Returns the records of seed 'sample', 'large' or 'edge'. The ids are the same on every run. */
export function buildSeedRecords(seed, { count, today }) {
    const { visits, plans, wishlist } = SEED_BUILDERS[seed](count);
    const timestamp = `${today}T00:00:00.000Z`;
    let idCount = 0;
    const generateId = () => `00000000-0000-4000-8000-${String((idCount += 1)).padStart(12, '0')}`;

    const colleges = visits.map(({ name }, index) => ({
        ...findSchool(name),
        id: generateId(),
        visitDate: shiftDate(today, -2 - index * 3),
        createdAt: timestamp,
        updatedAt: timestamp,
    }));
    return {
        colleges,
        entries: visits.flatMap(({ ratings, notes }, index) =>
            PROMPT_KEYS.map((promptKey, promptIndex) => ({
                id: generateId(),
                collegeId: colleges[index].id,
                promptKey,
                rating: ratings[promptIndex],
                note: notes[promptKey] ?? '',
                updatedAt: timestamp,
            })),
        ),
        photos: visits.flatMap(({ photoPromptKeys }, index) =>
            photoPromptKeys.map(promptKey => ({
                ...SAMPLE_PHOTO_SIZE,
                id: generateId(),
                collegeId: colleges[index].id,
                promptKey,
                fileName: `${generateId()}.jpg`,
                createdAt: timestamp,
            })),
        ),
        plans: plans.map(({ name, dayOffset, startTime, note }) => ({
            ...findSchool(name),
            id: generateId(),
            date: shiftDate(today, dayOffset),
            startTime,
            note,
            collegeId: null,
            createdAt: timestamp,
        })),
        wishlist: wishlist.map(name => ({
            ...findSchool(name),
            id: generateId(),
            addedAt: timestamp,
        })),
    };
}
