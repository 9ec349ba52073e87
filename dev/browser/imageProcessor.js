import { getResizeTarget } from '../../src/lib/photos';
import { fetchBlob } from './fileStore';

export function createBrowserImageProcessor() {
    return {
        async encodeJpeg(uri, { maxEdge, quality }) {
            const bitmap = await createImageBitmap(await fetchBlob(uri));
            const scale = getResizeTarget(bitmap, maxEdge)
                ? maxEdge / Math.max(bitmap.width, bitmap.height)
                : 1;
            const [width, height] = [bitmap.width, bitmap.height].map(length =>
                Math.max(1, Math.round(length * scale)),
            );
            const canvas = new OffscreenCanvas(width, height);
            canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
            bitmap.close();
            return {
                uri: URL.createObjectURL(
                    await canvas.convertToBlob({ type: 'image/jpeg', quality }),
                ),
                width,
                height,
            };
        },
    };
}
