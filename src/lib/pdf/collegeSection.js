import {
    COVER_HEIGHT,
    COVER_WIDTH,
    getCoverDrawing,
    getPaletteName,
} from '../../theme/covers/coverDrawing';
import { lightTheme } from '../../theme/tokens';
import { formatDate } from '../dates';
import { formatScore, joinDetails } from '../format';
import { PROMPTS, RATING_LABELS, RATINGS } from '../prompts';
import { formatLocationAndSetting, getFacts } from '../schools';
import { markup } from './html';

const STAR_PATH = 'M10 1l2.7 6 6.5.6-4.9 4.4 1.4 6.4L10 15l-5.7 3.4 1.4-6.4L.8 7.6 7.3 7z';

export function renderCover(setting, paletteName) {
    const { skyColors, paths } = getCoverDrawing(setting, paletteName);
    const scene = paths.map(({ d, fill }) => markup`<path d="${d}" fill="${fill}"/>`);
    return markup`
        <svg class="cover" style="background: linear-gradient(${skyColors.join()})"
            viewBox="0 0 ${COVER_WIDTH} ${COVER_HEIGHT}" preserveAspectRatio="xMidYMax slice">${scene}</svg>`;
}

function renderStars(rating) {
    const { colors } = lightTheme;
    const stars = RATINGS.map(
        value =>
            markup`<path transform="translate(${(value - 1) * 22})" d="${STAR_PATH}" fill="${value <= rating ? colors.rating : colors.border}"/>`,
    );
    return markup`<svg width="92" height="17" viewBox="0 0 108 20" role="img" aria-label="${rating ?? 0} of 5 stars">${stars}</svg>`;
}

function renderPhotos(photos, promptKey) {
    const images = photos
        .filter(photo => photo.promptKey === promptKey)
        .map(photo => markup`<img alt="" src="data:image/jpeg;base64,${photo.data}">`);
    return images.length > 0 && markup`<div class="photos">${images}</div>`;
}

/** Renders a heading that never ends a page without the start of the note or photos under it. */
export function renderNoteBlock(heading, note, photos = false) {
    const text = note.trim();
    return text
        ? markup`<div class="prompt"><div class="keep lead">${heading}</div><p class="note">${text}</p>${photos}</div>`
        : markup`<div class="prompt keep">${heading}${photos}</div>`;
}

function renderPrompt(prompt, { entries, photos }) {
    const { rating = null, note = '' } =
        entries.find(entry => entry.promptKey === prompt.key) ?? {};
    const heading = markup`
        <header>
            <h3>${prompt.title}</h3>${renderStars(rating)}
            <span class="rating-label ${rating ? 'accent' : 'muted'}">${RATING_LABELS[rating] ?? 'Not rated'}</span>
        </header>`;
    return renderNoteBlock(heading, note, renderPhotos(photos, prompt.key));
}

export function renderCollege(college) {
    const facts = getFacts(college).map(
        ({ label, value }) =>
            markup`<div><p class="figure">${value}</p><p class="muted">${label}</p></div>`,
    );
    return markup`
        <div class="title">
            ${renderCover(college.setting, getPaletteName(college.id))}
            <div class="name">
                <h2>${college.name}</h2>
                <p class="muted">${joinDetails(formatLocationAndSetting(college), `Visited ${formatDate(college.visitDate, 'MMMM d, yyyy')}`)}</p>
            </div>
            <div class="score">${formatScore(college.score)}</div>
        </div>
        <div class="facts">${facts}</div>
        ${renderPhotos(college.photos, null)}
        ${PROMPTS.map(prompt => renderPrompt(prompt, college))}`;
}
