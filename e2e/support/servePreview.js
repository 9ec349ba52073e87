/** Serves the exported preview on the loopback port given as the first argument. */
const http = require('node:http');
const path = require('node:path');

const serveFile = require('serve-handler');

const PREVIEW_DIRECTORY = path.join(__dirname, '../../dev/dist');

http.createServer((request, response) =>
    serveFile(request, response, { public: PREVIEW_DIRECTORY }),
).listen(Number(process.argv[2]), '127.0.0.1');
