import round from 'lodash/round';

import { roundScore } from './scores';

const UNKNOWN_VALUE = '—';

const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value) {
    return value === null ? UNKNOWN_VALUE : numberFormat.format(value);
}

export function formatDollars(value) {
    return value === null ? UNKNOWN_VALUE : `$${formatNumber(value)}`;
}

export function formatPercent(fraction) {
    return fraction === null ? UNKNOWN_VALUE : `${Math.round(round(fraction, 2) * 100)}%`;
}

export function formatScore(score, fallback = UNKNOWN_VALUE) {
    return score === null ? fallback : roundScore(score).toFixed(1);
}

export function formatCount(count, singularNoun) {
    return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatMegabytes(byteCount) {
    return `${formatNumber(Math.ceil(byteCount / 1_000_000))} MB`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts) {
    return parts.filter(Boolean).join(' · ');
}
