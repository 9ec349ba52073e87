const path = require('node:path');

const { expect } = require('@playwright/test');

const FIXTURE_DIRECTORY = path.join(__dirname, '../../test/fixtures');

const PHOTO_PATH = path.join(FIXTURE_DIRECTORY, 'photo.jpg');

/** Runs in the page; resolves once no attribute or scroll offset has changed for quietMs. */
function waitForQuietPage(quietMs) {
    const MAX_WAIT_MS = 1500;
    return new Promise(resolve => {
        let timeoutId;
        const observer = new MutationObserver(restartTimer);
        function finish() {
            observer.disconnect();
            document.removeEventListener('scroll', restartTimer, true);
            resolve();
        }
        function restartTimer() {
            clearTimeout(timeoutId);
            timeoutId = setTimeout(finish, quietMs);
        }
        observer.observe(document.body, {
            subtree: true,
            attributes: true,
            childList: true,
        });
        document.addEventListener('scroll', restartTimer, true);
        restartTimer();
        // A skeleton animates for as long as it is shown.
        setTimeout(finish, MAX_WAIT_MS);
    });
}

/** Returns the steps that a student takes in the preview. Controls are found by role and label. */
function createApp(page, fontScale = 1) {
    const getByRole = (role, name) => page.getByRole(role, { name, exact: true });
    const getText = text => page.getByText(text).filter({ visible: true }).first();

    const app = {
        page,
        getByRole,
        getText,
        open: (query = '') => page.goto(`/?${query}&fontScale=${fontScale}`),
        press: (name, role = 'button') => getByRole(role, name).click(),
        openTab: name => getByRole('tab', name).click(),
        fill: (label, text) => getByRole('textbox', label).fill(text),
        expectText: text => expect(getText(text)).toBeVisible(),
        scrollTo: locator =>
            locator.evaluate(element => element.scrollIntoView({ block: 'center' })),
        waitForStableLayout: () => page.evaluate(waitForQuietPage, 250),

        /** Presses a control in the open sheet, and waits until that sheet has closed. */
        async pressInSheet(name, role = 'button') {
            const sheetTitle = await page.getByRole('dialog').getAttribute('aria-label');
            await app.press(name, role);
            await expect(getByRole('dialog', sheetTitle)).toBeHidden();
        },

        async chooseFiles(buttonName, files) {
            const chooser = page.waitForEvent('filechooser');
            await app.press(buttonName);
            await (await chooser).setFiles(files);
        },

        async addPhotos(promptTitle, files = [PHOTO_PATH]) {
            await app.press(`Add photo to ${promptTitle}`);
            await app.chooseFiles('Choose from library', files);
        },

        async selectSearchResult(query, name = query) {
            await app.fill('Search colleges', query);
            await app.press(new RegExp(`^${name}.*undergrads`));
        },

        async download(buttonName) {
            const download = page.waitForEvent('download', { timeout: 120_000 });
            await app.press(buttonName);
            return download;
        },
    };
    return app;
}

module.exports = { createApp, FIXTURE_DIRECTORY, PHOTO_PATH };
