import { lightTheme } from '../../theme/tokens';

export const PAGE_MARGIN_POINTS = 44;

const { colors } = lightTheme;

export function buildStylesheet({ titleFontBase64, cssPageMargin }) {
    return `
        ${cssPageMargin === null ? '' : `@page { size: letter; margin: ${cssPageMargin}pt; }`}
        @font-face { font-family: Outfit; font-weight: 600; src: url(data:font/ttf;base64,${titleFontBase64}); }
        * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
        body { font: 10.5pt/1.45 -apple-system, Roboto, system-ui, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
        h1, h2, h3, .wordmark, .score, .figure { font-family: Outfit, sans-serif; font-weight: 600; line-height: 1.2; }
        h1 { font-size: 28pt; }
        h2 { font-size: 21pt; }
        h3 { font-size: 12.5pt; }
        .page + .page { break-before: page; page-break-before: always; }
        .muted { color: ${colors.textSecondary}; font-size: 9.5pt; }
        .accent { color: ${colors.accentText}; }
        .masthead { display: flex; justify-content: space-between; align-items: baseline; margin-bottom: 10pt; }
        .wordmark { font-size: 13pt; }
        .cover { display: block; width: 100%; height: 214pt; border-radius: 12pt; margin-bottom: 14pt; }
        .title { display: flex; gap: 14pt; align-items: center; }
        .title .cover { flex: none; width: 156pt; height: 96pt; margin: 0; }
        .name { flex: 1; }
        .score { flex: none; width: 54pt; padding: 14pt 0; border-radius: 12pt; font-size: 22pt; text-align: center; background: linear-gradient(110deg, ${colors.accentGradient.join()}); }
        td .score { width: 38pt; padding: 5pt 0; margin-left: auto; border-radius: 8pt; font-size: 13pt; }
        .facts { display: flex; gap: 8pt; margin: 12pt 0; }
        .facts div { flex: 1; padding: 8pt; border-radius: 9pt; text-align: center; background: ${colors.surfaceMuted}; }
        .figure { font-size: 13pt; }
        .prompt { padding: 8pt 0; border-top: 0.75pt solid ${colors.border}; }
        .prompt header { display: flex; gap: 8pt; align-items: center; }
        .prompt h3 { flex: 1; }
        .rating-label { width: 54pt; font-size: 9.5pt; text-align: right; }
        .keep, tr, .photos img { break-inside: avoid; page-break-inside: avoid; }
        /* WebKit ignores break-after, so the lead reserves room for the first lines of its note. */
        .lead::after { content: ''; display: block; height: 40pt; }
        .lead + .note { margin-top: -36pt; }
        .note { margin-top: 4pt; white-space: pre-wrap; }
        .photos { margin-top: 6pt; line-height: 0; }
        .photos img { width: 96pt; height: 72pt; margin: 0 6pt 6pt 0; border-radius: 7pt; object-fit: cover; }
        table { width: 100%; margin: 12pt 0 24pt; border-collapse: collapse; }
        th { font-size: 8.5pt; font-weight: 600; color: ${colors.textSecondary}; white-space: nowrap; }
        th, td { padding: 7pt 5pt; border-bottom: 0.75pt solid ${colors.border}; text-align: left; }
        .numeric { text-align: right; white-space: nowrap; }
        .plans { margin: 10pt 0 24pt; }
    `;
}
