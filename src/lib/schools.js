import pick from 'lodash/pick';

import { formatDollars, formatNumber, formatPercent, joinDetails } from './format';

export const CAMPUS_SETTINGS = ['city', 'suburb', 'town', 'rural', 'unknown'];

const SETTING_LABELS = { city: 'City', suburb: 'Suburb', town: 'Town', rural: 'Rural' };

const UNKNOWN_FACTS = {
    scorecardId: null,
    enrollment: null,
    admissionRate: null,
    tuitionInState: null,
    tuitionOutState: null,
    setting: 'unknown',
};

/** The fields that a college, a plan and a wishlist item all carry. */
export const SCHOOL_FIELDS = ['name', 'city', 'state', ...Object.keys(UNKNOWN_FACTS)];

export function pickSchool(record) {
    return pick(record, SCHOOL_FIELDS);
}

export function createManualSchool({ name, city, state }) {
    return { name, city, state, ...UNKNOWN_FACTS };
}

export function createSchoolFromScorecard({ id, ...fields }) {
    return pickSchool({ ...fields, scorecardId: id });
}

/** Returns only the fields that Scorecard owns, so that a refresh keeps edited details. */
export function pickFacts(school) {
    return pick(school, Object.keys(UNKNOWN_FACTS));
}

/** Identifies a school across lists: by scorecardId, or by name and state when it has none. */
export function getSchoolKey(school) {
    return school.scorecardId ?? `${school.name.toLowerCase()}|${school.state}`;
}

export function formatLocation({ city, state }) {
    return city ? `${city}, ${state}` : state;
}

export function formatLocationAndSetting(school) {
    return joinDetails(formatLocation(school), SETTING_LABELS[school.setting]);
}

export function getFacts(school) {
    return [
        {
            key: 'enrollment',
            label: 'Undergrads',
            icon: 'people-outline',
            value: formatNumber(school.enrollment),
        },
        {
            key: 'admissionRate',
            label: 'Accepted',
            icon: 'ribbon-outline',
            value: formatPercent(school.admissionRate),
        },
        {
            key: 'tuitionInState',
            label: 'In-state',
            icon: 'home-outline',
            value: formatDollars(school.tuitionInState),
        },
        {
            key: 'tuitionOutState',
            label: 'Out-of-state',
            icon: 'airplane-outline',
            value: formatDollars(school.tuitionOutState),
        },
    ];
}

export function getInitials(name) {
    const words = name.split(/[\s-]+/).filter(word => !/^(|the|of|at|and|in|&)$/i.test(word));
    const initials = words.slice(0, 2).map(word => [...word][0]);
    return initials.join('').toUpperCase();
}
