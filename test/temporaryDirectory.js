import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const directories = [];

export function createTemporaryDirectory() {
    directories.push(fs.mkdtempSync(path.join(os.tmpdir(), 'quadnotes-')));
    return directories.at(-1);
}

export function removeTemporaryDirectories() {
    directories
        .splice(0)
        .forEach(directory => fs.rmSync(directory, { recursive: true, force: true }));
}
