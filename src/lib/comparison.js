import countBy from 'lodash/countBy';

import { formatDate } from './dates';
import { DIMENSIONS } from './prompts';
import { getDimensionScores, getOverallScore, getRatedEntries, roundScore } from './scores';

export const MAX_COMPARED_COLLEGES = 3;

const SERIES_INDEXES = [0, 1, 2];

/**
 * Returns storedIds without deleted colleges or, when none remains, the most recent rated
 * colleges. `colleges` is in journal order.
 */
export function resolveSelection(storedIds, colleges) {
    const existingIds = storedIds.filter(id => colleges.some(college => college.id === id));
    if (existingIds.length > 0) return existingIds;

    return colleges
        .filter(college => getRatedEntries(college.entries).length > 0)
        .slice(0, MAX_COMPARED_COLLEGES)
        .map(college => college.id);
}

/** Maps each selected id to a series index, keeping the indexes in previousIndexes. */
export function assignSeriesIndexes(selectedIds, previousIndexes) {
    const usedIndexes = selectedIds.map(id => previousIndexes[id]);
    const freeIndexes = SERIES_INDEXES.filter(index => !usedIndexes.includes(index));
    return Object.fromEntries(
        selectedIds.map(id => [id, previousIndexes[id] ?? freeIndexes.shift()]),
    );
}

function shortenName(name) {
    return name
        .replace(/^The /, '')
        .replace(/-Main Campus$/, '')
        .replace(/ State University$/, ' State');
}

function extendDuplicateLabels(labels, getSuffix) {
    const labelCounts = countBy(labels);
    return labels.map((label, index) =>
        labelCounts[label] > 1 ? `${label} · ${getSuffix(index)}` : label,
    );
}

/** Returns one distinct label a college: equal names gain the visit date, then a number. */
export function getCollegeLabels(colleges) {
    const names = colleges.map(college => shortenName(college.name));
    const datedNames = extendDuplicateLabels(names, index => formatDate(colleges[index].visitDate));
    return extendDuplicateLabels(datedNames, index => `#${index + 1}`);
}

function buildRow(title, scores) {
    const roundedScores = scores.map(roundScore);
    const knownScores = roundedScores.filter(score => score !== null);
    const highestScore = knownScores.length > 1 ? Math.max(...knownScores) : undefined;
    return {
        title,
        cells: roundedScores.map(score => ({ score, isHighest: score === highestScore })),
    };
}

/** Returns the overall row and the five dimension rows, with one cell a college. */
export function getComparisonRows(colleges) {
    const dimensionScores = colleges.map(college => getDimensionScores(college.entries));
    return [
        buildRow(
            'Overall',
            colleges.map(college => getOverallScore(college.entries)),
        ),
        ...DIMENSIONS.map(({ key, title }) =>
            buildRow(
                title,
                dimensionScores.map(scores => scores[key]),
            ),
        ),
    ];
}
