import round from 'lodash/round';

import { DIMENSIONS } from './prompts';

export function getRatedEntries(entries) {
    return entries.filter(entry => entry.rating !== null);
}

export function getRatedKeys(entries) {
    return getRatedEntries(entries).map(entry => entry.promptKey);
}

/** Returns the unrounded mean of the non-null ratings, or null when there are none. */
export function getMeanRating(entries) {
    const ratedEntries = getRatedEntries(entries);
    if (ratedEntries.length === 0) return null;
    return ratedEntries.reduce((sum, entry) => sum + entry.rating, 0) / ratedEntries.length;
}

/** Rounds half up in decimal: 87/20 gives 4.4, where toFixed gives 4.3. */
export function roundScore(score) {
    return score === null ? null : round(score, 1);
}

export function getOverallScore(entries) {
    return roundScore(getMeanRating(entries));
}

/** Returns the unrounded mean of each dimension, or null where none of its prompts is rated. */
export function getDimensionScores(entries) {
    return Object.fromEntries(
        DIMENSIONS.map(({ key, promptKeys }) => [
            key,
            getMeanRating(entries.filter(entry => promptKeys.includes(entry.promptKey))),
        ]),
    );
}

/** Sorts by descending `score`, unrated last, and adds `rank`; equal scores share a rank. */
export function rankByScore(items) {
    const sortedItems = [...items].sort((a, b) => (b.score ?? 0) - (a.score ?? 0));
    const scores = sortedItems.map(item => item.score);
    return sortedItems.map(item => ({
        ...item,
        rank: item.score === null ? null : scores.indexOf(item.score) + 1,
    }));
}
