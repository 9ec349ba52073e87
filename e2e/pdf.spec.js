const { expect, test } = require('./support/test');

const LONG_URL = `https://example.edu/${'a'.repeat(280)}`;
const SYMBOLS = '<b> cost < $20k & aid';
const LONG_NOTE = `${`${SYMBOLS}\n${LONG_URL}\n${'The tour went on for a while. '.repeat(12)}\n\n`.repeat(20).slice(0, 9996)} END`;

/** US Letter inside the document's margins, in CSS pixels. */
const PRINTABLE_WIDTH = 698;

test('a 10,000-character note wraps across pages with its symbols literal', async ({
    app,
    page,
}, testInfo) => {
    await app.open('seed=sample&premium=1');
    await app.press(/^Kenyon College/);
    await app.fill('Cost & Value note', LONG_NOTE);
    await app.press('Back');
    await app.openTab('Settings');
    await app.press('Export PDF');
    await app.press('Planned visits', 'checkbox');
    await app.press('Wishlist', 'checkbox');

    const popup = page.waitForEvent('popup');
    await app.press('Print');
    const printedPage = await popup;
    await printedPage.setViewportSize({ width: PRINTABLE_WIDTH, height: 900 });
    const pdf = (
        await printedPage.pdf({ preferCSSPageSize: true, path: testInfo.outputPath('journal.pdf') })
    ).toString('latin1');

    const note = printedPage.locator('.note', { hasText: SYMBOLS });
    expect(await note.textContent()).toBe(LONG_NOTE);
    expect(await note.evaluate(element => element.scrollWidth)).toBeLessThanOrEqual(
        PRINTABLE_WIDTH,
    );
    expect(new Set(pdf.match(/\/MediaBox \[.*?\]/g))).toEqual(new Set(['/MediaBox [0 0 612 792]']));
    expect(pdf.match(/\/Type \/Page\b/g).length).toBeGreaterThanOrEqual(
        (await printedPage.locator('.page').count()) + 3,
    );
});
