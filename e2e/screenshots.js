const path = require('node:path');

const { test } = require('@playwright/test');

const { SCENES } = require('./scenes');
const { createApp } = require('./support/app');

/** Runs in the page. A browser has no system text size, so each text's React props are applied here. */
function scaleText(fontScale) {
    function getMaxScale(element) {
        let fiber = element[Object.keys(element).find(key => key.startsWith('__reactFiber'))];
        for (; fiber; fiber = fiber.return) {
            if (fiber.memoizedProps?.allowFontScaling === false) return 1;
            if (fiber.memoizedProps?.maxFontSizeMultiplier)
                return fiber.memoizedProps.maxFontSizeMultiplier;
        }
        return 1;
    }

    for (const element of document.querySelectorAll('[dir="auto"]:not([data-scaled])')) {
        const scale = Math.min(fontScale, getMaxScale(element));
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
        element.dataset.scaled = '';
    }
}

for (const [sceneName, playScene] of Object.entries(SCENES)) {
    test(sceneName, async ({ page }, { project }) => {
        const { insets, fontScale } = project.metadata;
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        const app = createApp(page, fontScale);

        await playScene(app, async stateName => {
            await app.waitForStableLayout();
            if (fontScale !== 1) {
                await page.evaluate(scaleText, fontScale);
                await app.waitForStableLayout();
            }
            await page.screenshot({
                path: path.join(
                    __dirname,
                    '../screenshots',
                    project.name,
                    `${sceneName}-${stateName}.png`,
                ),
            });
        });
    });
}
