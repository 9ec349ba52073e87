/** Prints each exported Hermes bundle's size and largest packages, and fails on dev or test code. */
const fs = require('node:fs');
const path = require('node:path');

const BUNDLE_DIRECTORY = path.join(__dirname, '../dist/_expo/static/js');
const LISTED_PACKAGE_COUNT = 5;

function getPackageName(sourcePath) {
    return sourcePath.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1] ?? 'quadnotes';
}

function formatKilobytes(byteCount) {
    return `${Math.round(byteCount / 1000)} KB`;
}

function inspectBundle(platform) {
    const directory = path.join(BUNDLE_DIRECTORY, platform);
    const bundlePath = path.join(
        directory,
        fs.readdirSync(directory).find(name => name.endsWith('.hbc')),
    );
    const { sources, sourcesContent } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));

    const appSources = sources.filter(source => getPackageName(source) === 'quadnotes');
    if (!appSources.some(source => source.endsWith('/App.js')))
        throw new Error(`the ${platform} source map does not list App.js`);
    const forbiddenSources = appSources.filter(source =>
        /(^|\/)(dev|test|__tests__)\//.test(source),
    );
    if (forbiddenSources.length > 0)
        throw new Error(`the ${platform} bundle contains ${forbiddenSources.join(', ')}`);

    const packageSizes = {};
    sources.forEach((source, index) => {
        const name = getPackageName(source);
        packageSizes[name] = (packageSizes[name] ?? 0) + (sourcesContent[index]?.length ?? 0);
    });
    const largestPackages = Object.entries(packageSizes)
        .sort(([, a], [, b]) => b - a)
        .slice(0, LISTED_PACKAGE_COUNT);

    console.log(`${platform}: ${formatKilobytes(fs.statSync(bundlePath).size)} of bytecode`);
    for (const [name, size] of largestPackages)
        console.log(`  ${name}: ${formatKilobytes(size)} of source`);
}

['ios', 'android'].forEach(inspectBundle);
