const baseConfig = require('./support/baseConfig');

const DEVICES = [
    { name: '390x844', viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
    { name: '320x568', viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];

function createProject({ name, viewport, insets }, colorScheme, fontScale = 1) {
    return {
        name: `${name}-${colorScheme}${fontScale === 1 ? '' : '-large-text'}`,
        metadata: { insets, fontScale },
        use: { viewport, colorScheme, deviceScaleFactor: 2 },
    };
}

module.exports = {
    ...baseConfig,
    testMatch: 'screenshots.js',
    projects: DEVICES.flatMap(device => [
        createProject(device, 'light'),
        createProject(device, 'dark'),
        createProject(device, 'light', 2),
    ]),
};
