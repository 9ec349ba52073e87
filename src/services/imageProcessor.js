import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { getResizeTarget } from '../lib/photos';

/** Creates the image processor service. */
export function createImageProcessor() {
    return {
        /**
         * Re-encodes the image at uri from its pixels, which drops all metadata. Resolves to
         * `{ uri, width, height }` of a cache file, and rejects when uri is not an image.
         */
        async encodeJpeg(uri, { maxEdge, quality }) {
            const context = ImageManipulator.manipulate(uri);
            const images = [];
            try {
                // The picker can report a size of 0, so the size comes from the decoded image.
                images.push(await context.renderAsync());
                const resizeTarget = getResizeTarget(images[0], maxEdge);
                if (resizeTarget) images.push(await context.resize(resizeTarget).renderAsync());
                return await images
                    .at(-1)
                    .saveAsync({ format: SaveFormat.JPEG, compress: quality });
            } finally {
                [...images, context].forEach(sharedObject => sharedObject.release());
            }
        },
    };
}
