import { del, delMany, get, keys, set } from 'idb-keyval';

/** Starts the service worker that gives stored files a URL, as the file system does on a phone. */
async function startFileWorker() {
    const { serviceWorker } = navigator;
    if (serviceWorker.controller) return;
    const controlled = new Promise(resolve =>
        serviceWorker.addEventListener('controllerchange', resolve),
    );
    await serviceWorker.register('/fileWorker.js');
    (await serviceWorker.ready).active.postMessage('claim');
    await controlled;
}

export async function fetchBlob(uri) {
    return (await fetch(uri)).blob();
}

export function encodeBase64(blob) {
    return new Promise((resolve, reject) => {
        const reader = new FileReader();
        reader.onload = () => resolve(reader.result.split(',')[1]);
        reader.onerror = () => reject(reader.error);
        reader.readAsDataURL(blob);
    });
}

/** The fileStore service over IndexedDB. */
export async function createBrowserFileStore() {
    await startFileWorker();

    // Files under cache/ are appended to, so their parts stay in memory instead of being rewritten.
    const cacheFiles = new Map();
    const isCached = path => path.startsWith('cache/');
    const readBlob = async path => (isCached(path) ? cacheFiles.get(path) : get(path));
    const writeBlob = async (path, blob) =>
        isCached(path) ? cacheFiles.set(path, blob) : set(path, blob);
    const listPaths = async path =>
        [...cacheFiles.keys(), ...(await keys())].filter(key => key.startsWith(`${path}/`));

    return {
        getUri: path =>
            isCached(path) ? URL.createObjectURL(cacheFiles.get(path)) : `/files/${path}`,
        async getAvailableBytes() {
            const { quota, usage } = await navigator.storage.estimate();
            return quota - usage;
        },
        getSize: async path => (await readBlob(path))?.size ?? 0,
        listFileNames: async path => (await listPaths(path)).map(key => key.slice(path.length + 1)),
        readBase64: async path => encodeBase64(await readBlob(path)),
        writeBase64: async (path, data) =>
            writeBlob(path, await fetchBlob(`data:image/jpeg;base64,${data}`)),
        appendText: async (path, text) =>
            writeBlob(path, new Blob([(await readBlob(path)) ?? '', text])),
        async moveFile(sourcePath, path) {
            await writeBlob(path, await readBlob(sourcePath));
            await del(sourcePath);
        },
        async moveFromUri(uri, path) {
            await writeBlob(path, await fetchBlob(uri));
            URL.revokeObjectURL(uri);
        },
        removeFile: path => del(path),
        async removeDirectory(path) {
            const paths = await listPaths(path);
            paths.forEach(key => cacheFiles.delete(key));
            await delMany(paths);
        },
        removeUri: async uri => URL.revokeObjectURL(uri),
        async openReader(uri) {
            const blob = await fetchBlob(uri);
            let offset = 0;
            return {
                size: blob.size,
                async readBytes(length) {
                    offset += length;
                    return new Uint8Array(await blob.slice(offset - length, offset).arrayBuffer());
                },
                close() {},
            };
        },
    };
}
