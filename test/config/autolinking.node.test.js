const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const AUTOLINKING_CLI = path.join(PROJECT_ROOT, 'node_modules/expo/bin/autolinking');
const MODULE_NAME = 'store-billing';

function resolveModules(projectRoot, platform) {
    const output = execFileSync(
        process.execPath,
        [AUTOLINKING_CLI, 'resolve', '--platform', platform, '--json'],
        { cwd: projectRoot, encoding: 'utf8' },
    );
    return JSON.parse(output).modules;
}

function findBillingModule(projectRoot, platform) {
    return resolveModules(projectRoot, platform).find(entry => entry.packageName === MODULE_NAME);
}

test('links the pod and a Swift class that exists', () => {
    const { pods, modules } = findBillingModule(PROJECT_ROOT, 'apple');
    const className = modules[0].class;

    const source = fs.readFileSync(path.join(pods[0].podspecDir, `${className}.swift`), 'utf8');

    expect(pods[0].podName).toBe('StoreBilling');
    expect(source).toContain(`public class ${className}: Module`);
});

test('links the Gradle project and a Kotlin class that exists', () => {
    const [{ sourceDir, modules }] = findBillingModule(PROJECT_ROOT, 'android').projects;
    const packageSegments = modules[0].classifier.split('.');
    const className = packageSegments.pop();

    const sourcePath = path.join(sourceDir, 'src/main/java', ...packageSegments, `${className}.kt`);
    const source = fs.readFileSync(sourcePath, 'utf8');

    expect(source).toContain(`package ${packageSegments.join('.')}\n`);
    expect(source).toContain(`class ${className} : Module()`);
});

describe.each(['apple', 'android'])('expo.autolinking.exclude on %s', platform => {
    let temporaryRoot;

    function writeManifest(exclude) {
        const manifest = { name: 'app', expo: { autolinking: { exclude } } };
        fs.writeFileSync(path.join(temporaryRoot, 'package.json'), JSON.stringify(manifest));
    }

    beforeEach(() => {
        temporaryRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'quadnotes-autolinking-'));
        fs.cpSync(path.join(PROJECT_ROOT, 'modules'), path.join(temporaryRoot, 'modules'), {
            recursive: true,
        });
    });

    afterEach(() => {
        fs.rmSync(temporaryRoot, { recursive: true });
    });

    test('keeps the module when the list is empty', () => {
        writeManifest([]);

        expect(findBillingModule(temporaryRoot, platform)).toBeDefined();
    });

    test('omits the module when the list names it', () => {
        writeManifest([MODULE_NAME]);

        expect(findBillingModule(temporaryRoot, platform)).toBeUndefined();
    });
});
