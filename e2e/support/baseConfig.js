const path = require('node:path');

const which = require('which');

const PREVIEW_PORT = 8181;

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
    const executablePath =
        process.env.CHROMIUM_PATH ??
        CHROMIUM_COMMANDS.map(command => which.sync(command, { nothrow: true })).find(Boolean);
    if (!executablePath)
        throw new Error(
            `none of ${CHROMIUM_COMMANDS.join(', ')} is on PATH, and CHROMIUM_PATH is not set`,
        );
    return executablePath;
}

/** The Playwright settings that tests, screenshots and benchmarks share. */
module.exports = {
    outputDir: path.join(__dirname, '../../test-results'),
    reporter: 'list',
    fullyParallel: true,
    timeout: 180_000,
    expect: { timeout: 15_000 },
    webServer: {
        command: `node servePreview.js ${PREVIEW_PORT}`,
        cwd: __dirname,
        url: `http://127.0.0.1:${PREVIEW_PORT}`,
    },
    use: {
        baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
        viewport: { width: 390, height: 844 },
        isMobile: true,
        hasTouch: true,
        timezoneId: 'America/New_York',
        actionTimeout: 15_000,
        launchOptions: { executablePath: findChromium() },
    },
};
