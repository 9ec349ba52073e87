import { Directory, File, FileMode, Paths } from 'expo-file-system';

/**
 * Creates the file service. A `path` starts with `documents/` or `cache/` and is resolved on each
 * use, because iOS moves the app's container on update. A `uri` is a file that a picker, the image
 * processor or the printer produced. Writes create parent directories; removals ignore absence.
 */
export function createFileStore(
    rootDirectories = { documents: Paths.document, cache: Paths.cache },
) {
    function resolvePath(path) {
        const [rootName, ...segments] = path.split('/');
        return [rootDirectories[rootName], ...segments];
    }

    const getFile = path => new File(...resolvePath(path));
    const getDirectory = path => new Directory(...resolvePath(path));

    function prepareFile(path) {
        const file = getFile(path);
        file.parentDirectory.create({ intermediates: true, idempotent: true });
        return file;
    }

    function removeEntry(entry) {
        if (entry.exists) entry.delete();
    }

    return {
        getUri: path => getFile(path).uri,
        getAvailableBytes: async () => Paths.availableDiskSpace,

        /** Resolves to the size in bytes; 0 when the file is missing. */
        async getSize(path) {
            const file = getFile(path);
            return file.exists ? file.size : 0;
        },

        async listFileNames(path) {
            const directory = getDirectory(path);
            return directory.exists ? directory.list().map(entry => entry.name) : [];
        },

        readBase64: async path => getFile(path).base64(),
        writeBase64: async (path, data) => prepareFile(path).write(data, { encoding: 'base64' }),
        appendText: async (path, text) => prepareFile(path).write(text, { append: true }),
        moveFile: async (sourcePath, path) => getFile(sourcePath).move(prepareFile(path)),
        moveFromUri: async (uri, path) => new File(uri).move(prepareFile(path)),
        removeFile: async path => removeEntry(getFile(path)),
        removeDirectory: async path => removeEntry(getDirectory(path)),
        removeUri: async uri => removeEntry(new File(uri)),

        /** Resolves to `{ size, readBytes(length), close() }`; readBytes is empty at end of file. */
        async openReader(uri) {
            const handle = new File(uri).open(FileMode.ReadOnly);
            return {
                size: handle.size,
                async readBytes(length) {
                    // The read is synchronous; the timer lets touches and rendering run between chunks.
                    await new Promise(resolve => setTimeout(resolve));
                    return handle.readBytes(length);
                },
                close: () => handle.close(),
            };
        },
    };
}
