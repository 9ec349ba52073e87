const { AxeBuilder } = require('@axe-core/playwright');

const { SCENES } = require('./scenes');
const { expect, test } = require('./support/test');

const CONTROL_SELECTOR =
    'input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab], [role=link]';

/** Runs in the page; returns the labels of the visible controls that are smaller than 44 pt. */
function findSmallControls(selector) {
    return [...document.querySelectorAll(selector)]
        .filter(
            control =>
                control.offsetParent && Math.min(control.offsetWidth, control.offsetHeight) < 44,
        )
        .map(control => control.getAttribute('aria-label'));
}

for (const [sceneName, playScene] of Object.entries(SCENES)) {
    test(`${sceneName} has no serious violation and no small control`, async ({ app, page }) => {
        await playScene(app, async stateName => {
            await app.waitForStableLayout();
            const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
            const seriousViolations = violations
                .filter(({ impact }) => ['serious', 'critical'].includes(impact))
                .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);

            expect.soft(seriousViolations, stateName).toEqual([]);
            expect
                .soft(await page.evaluate(findSmallControls, CONTROL_SELECTOR), stateName)
                .toEqual([]);
        });
    });
}
