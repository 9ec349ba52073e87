/** expo-file-system over real files, with the library's synchronous calls and its errors. */
import fs from 'node:fs';
import path from 'node:path';

const URI_SCHEME = 'file://';

class Entry {
    constructor(...parts) {
        this.path = path.join(...parts.map(part => part.path ?? part.replace(URI_SCHEME, '')));
    }

    get uri() {
        return URI_SCHEME + this.path;
    }

    get name() {
        return path.basename(this.path);
    }

    get exists() {
        return fs.existsSync(this.path);
    }

    get parentDirectory() {
        return new Directory(path.dirname(this.path));
    }

    /** Throws when the entry is missing. */
    delete() {
        fs.rmSync(this.path, { recursive: true });
    }
}

export class Directory extends Entry {
    create({ intermediates, idempotent } = {}) {
        if (this.exists && !idempotent) throw new Error(`directory ${this.uri} already exists`);
        if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
    }

    list() {
        return fs.readdirSync(this.path).map(name => new File(this, name));
    }
}

export class File extends Entry {
    get size() {
        return this.exists ? fs.statSync(this.path).size : null;
    }

    async base64() {
        return fs.readFileSync(this.path, 'base64');
    }

    /** Like iOS, Node skips invalid characters when it decodes base64. */
    write(text, { encoding = 'utf8', append = false } = {}) {
        fs.writeFileSync(this.path, text, { encoding, flag: append ? 'a' : 'w' });
    }

    async move(destination) {
        if (destination.exists) throw new Error(`destination ${destination.uri} already exists`);
        fs.renameSync(this.path, destination.path);
        this.path = destination.path;
    }

    open(mode) {
        const descriptor = fs.openSync(this.path, mode);
        return {
            size: this.size,
            readBytes(length) {
                const bytes = new Uint8Array(length);
                return bytes.subarray(0, fs.readSync(descriptor, bytes));
            },
            close: () => fs.closeSync(descriptor),
        };
    }
}

export const FileMode = { ReadOnly: 'r' };

export const Paths = {
    document: new Directory('/nonexistent/documents'),
    cache: new Directory('/nonexistent/cache'),
    availableDiskSpace: 50_000_000_000,
};
