import { PROMPT_KEYS } from './prompts';
import { getMeanRating, getRatedEntries } from './scores';

const MIN_RATED_COLLEGE_COUNT = 2;
const MIN_RATING_COUNT = 2;
const SHORT_NOTE_MAX_LENGTH = 20;

function getNoteLength(entry) {
    return entry.note.trim().length;
}

function filterByPrompt(entries, promptKey) {
    return entries.filter(entry => entry.promptKey === promptKey);
}

export function countRatedColleges(entries) {
    return new Set(getRatedEntries(entries).map(entry => entry.collegeId)).size;
}

/** Counts the colleges where promptKey is rated or has a note longer than 20 characters. */
export function countEngagedColleges(entries, promptKey) {
    return filterByPrompt(entries, promptKey).filter(
        entry => entry.rating !== null || getNoteLength(entry) > SHORT_NOTE_MAX_LENGTH,
    ).length;
}

function getPromptStatistic(entries, promptKey, collegeCount) {
    const promptEntries = filterByPrompt(entries, promptKey);
    return {
        promptKey,
        averageRating: getMeanRating(promptEntries),
        ratingCount: getRatedEntries(promptEntries).length,
        noteRate: promptEntries.filter(entry => getNoteLength(entry) > 0).length / collegeCount,
    };
}

// Array.prototype.sort is stable, so the remaining ties in both rankings keep tour order.
function findMostEngagedPromptKey(entries) {
    const candidates = PROMPT_KEYS.map(promptKey => ({
        promptKey,
        engagedCount: countEngagedColleges(entries, promptKey),
        totalNoteLength: filterByPrompt(entries, promptKey).reduce(
            (sum, entry) => sum + getNoteLength(entry),
            0,
        ),
    }));
    candidates.sort(
        (a, b) => b.engagedCount - a.engagedCount || b.totalNoteLength - a.totalNoteLength,
    );
    return candidates[0].promptKey;
}

function findLowestRatedPromptKey(promptStatistics) {
    const candidates = promptStatistics.filter(
        ({ ratingCount }) => ratingCount >= MIN_RATING_COUNT,
    );
    candidates.sort((a, b) => a.averageRating - b.averageRating || b.ratingCount - a.ratingCount);
    return candidates[0]?.promptKey ?? null;
}

/** Returns the What You Look For figures, or null below two rated colleges. */
export function getInsights(entries, collegeCount) {
    if (countRatedColleges(entries) < MIN_RATED_COLLEGE_COUNT) return null;

    const promptStatistics = PROMPT_KEYS.map(key => getPromptStatistic(entries, key, collegeCount));
    return {
        promptStatistics,
        mostEngagedPromptKey: findMostEngagedPromptKey(entries),
        lowestRatedPromptKey: findLowestRatedPromptKey(promptStatistics),
    };
}
