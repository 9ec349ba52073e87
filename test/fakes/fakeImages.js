import { randomUUID } from 'node:crypto';
import fs from 'node:fs';

import { File } from 'expo-file-system';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

const BYTES_PER_EDGE_PIXEL = 64;

/** Returns unique bytes that the fake image processor accepts as a JPEG. */
export function buildJpegBytes() {
    return Buffer.concat([JPEG_SIGNATURE, Buffer.from(randomUUID())]);
}

/** Accepts only files with the JPEG signature, and "resizes" one by truncating it. */
export function createFakeImageProcessor(writeCacheFile) {
    return {
        async encodeJpeg(uri, { maxEdge }) {
            const bytes = fs.readFileSync(new File(uri).path);
            if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE))
                throw new Error(`${uri} is not an image`);
            return {
                uri: writeCacheFile(bytes.subarray(0, maxEdge * BYTES_PER_EDGE_PIXEL)),
                width: maxEdge,
                height: maxEdge * 0.75,
            };
        },
    };
}
