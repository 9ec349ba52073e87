/** A service worker that serves `/files/<path>` from the IndexedDB store of fileStore.js. */
const URL_PREFIX = '/files/';

function toPromise(request) {
    return new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
    });
}

async function serveFile(path) {
    const database = await toPromise(indexedDB.open('keyval-store'));
    const blob = await toPromise(database.transaction('keyval').objectStore('keyval').get(path));
    database.close();
    // An empty body fails to decode as a missing file does, without logging a 404.
    return new Response(blob);
}

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('message', event => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', event => {
    const { pathname } = new URL(event.request.url);
    if (pathname.startsWith(URL_PREFIX))
        event.respondWith(serveFile(pathname.slice(URL_PREFIX.length)));
});
