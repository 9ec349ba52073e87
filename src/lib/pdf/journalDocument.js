import { formatDate, formatLongDate, formatTime } from '../dates';
import { formatCount, formatScore, joinDetails } from '../format';
import { DIMENSIONS } from '../prompts';
import { formatLocation, formatLocationAndSetting, getFacts } from '../schools';
import { getDimensionScores, getOverallScore, rankByScore } from '../scores';
import { renderCollege, renderCover, renderNoteBlock } from './collegeSection';
import { markup, trustText } from './html';
import { buildStylesheet } from './stylesheet';

/** The thumbnails are inlined in one string, which the print view must hold in memory. */
export const MAX_PDF_PHOTOS = 1000;

function renderHeadings(titles) {
    return titles.map(title => markup`<th class="numeric">${title}</th>`);
}

function renderCells(values) {
    return values.map(value => markup`<td class="numeric">${value}</td>`);
}

function renderSummaryRow(college) {
    const dimensionScores = getDimensionScores(college.entries);
    return markup`
        <tr>
            <td class="figure accent numeric">${college.rank}</td>
            <td><h3>${college.name}</h3><p class="muted">${joinDetails(formatLocation(college), formatDate(college.visitDate))}</p></td>
            ${renderCells(DIMENSIONS.map(({ key }) => formatScore(dimensionScores[key], 'n/a')))}
            <td><div class="score">${formatScore(college.score)}</div></td>
        </tr>`;
}

function renderSummary(colleges) {
    return markup`
        ${renderCover('town', 'sunset')}
        <h1>My college visits</h1>
        <p class="muted">${formatCount(colleges.length, 'college')}, ranked by my overall score out of 5. Unrated prompts do not lower a score.</p>
        <table>
            <thead><tr><th></th><th>College</th>${renderHeadings([...DIMENSIONS.map(({ title }) => title), 'Overall'])}</tr></thead>
            <tbody>${colleges.map(renderSummaryRow)}</tbody>
        </table>`;
}

function renderPlan(plan) {
    const details = joinDetails(
        formatLongDate(plan.date),
        plan.startTime && formatTime(plan.startTime),
        formatLocation(plan),
    );
    return renderNoteBlock(markup`<h3>${plan.name}</h3><p class="muted">${details}</p>`, plan.note);
}

function renderPlans(plans) {
    return markup`<h2>Planned visits</h2><div class="plans">${plans.map(renderPlan)}</div>`;
}

function renderWishlist(items) {
    const rows = items.map(
        item => markup`
            <tr>
                <td><h3>${item.name}</h3><p class="muted">${formatLocationAndSetting(item)}</p></td>
                ${renderCells(getFacts(item).map(fact => fact.value))}
            </tr>`,
    );
    return markup`
        <h2>Wishlist</h2>
        <table>
            <thead><tr><th>School</th>${renderHeadings(getFacts(items[0]).map(fact => fact.label))}</tr></thead>
            <tbody>${rows}</tbody>
        </table>`;
}

function renderPage(content, today) {
    return markup`
        <section class="page">
            <div class="masthead">
                <span class="wordmark">Quad<span class="accent">notes</span></span>
                <span class="muted">Exported ${formatDate(today)}</span>
            </div>
            ${content}
        </section>`;
}

/**
 * Returns the printable document. Each college has `entries`, and `photos` with base64 `data`.
 * cssPageMargin is the `@page` margin in points, or null when the printer applies its own.
 */
export function buildJournalHtml({
    colleges,
    plans,
    wishlist,
    today,
    titleFontBase64,
    cssPageMargin,
}) {
    const rankedColleges = rankByScore(
        colleges.map(college => ({ ...college, score: getOverallScore(college.entries) })),
    );
    const pages = [
        rankedColleges.length >= 2 && renderSummary(rankedColleges),
        ...rankedColleges.map(renderCollege),
        plans.length > 0 && renderPlans(plans),
        wishlist.length > 0 && renderWishlist(wishlist),
    ].filter(Boolean);

    return markup`<!DOCTYPE html>
        <html lang="en">
            <head>
                <meta charset="utf-8">
                <meta name="viewport" content="width=device-width, initial-scale=1">
                <title>Quadnotes journal</title>
                <style>${trustText(buildStylesheet({ titleFontBase64, cssPageMargin }))}</style>
            </head>
            <body>${pages.map(page => renderPage(page, today))}</body>
        </html>`.toString();
}
