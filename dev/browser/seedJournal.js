import { setMany } from 'idb-keyval';

import { countAllRecords, replaceAllRecords } from '../../src/actions/journalData';
import { toDateString } from '../../src/lib/dates';
import {
    getPhotoPath,
    getThumbnailName,
    PHOTO_ENCODING,
    THUMBNAIL_ENCODING,
} from '../../src/lib/photos';
import { COVER_HEIGHT, COVER_WIDTH, getCoverDrawing } from '../../src/theme/covers/coverDrawing';
import { buildSeedRecords, SAMPLE_PHOTO_SIZE } from '../seedRecords';

const PHOTO_SCENES = [
    ['suburb', 'autumn'],
    ['city', 'dusk'],
    ['town', 'noon'],
    ['rural', 'sunset'],
    ['town', 'spring'],
];

/** Paints a cover scene as a JPEG, since the project ships no photographs. */
function paintPhoto([setting, paletteName], { maxEdge: width, quality }) {
    const height = (width * SAMPLE_PHOTO_SIZE.height) / SAMPLE_PHOTO_SIZE.width;
    const { skyColors, paths } = getCoverDrawing(setting, paletteName);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    const sky = context.createLinearGradient(0, 0, 0, height * 0.7);
    skyColors.forEach((color, index) => sky.addColorStop(index, color));
    context.fillStyle = sky;
    context.fillRect(0, 0, width, height);
    // The last two layers are the lawn and the walkway; the lawn fills the foreground.
    context.fillStyle = paths.at(-2).fill;
    context.fillRect(0, height * 0.74, width, height);

    const scale = width / COVER_WIDTH;
    context.setTransform(scale, 0, 0, scale, 0, height * 0.75 - COVER_HEIGHT * scale);
    for (const { d, fill } of paths.slice(0, -1)) {
        context.fillStyle = fill;
        context.fill(new Path2D(d));
    }
    return canvas.convertToBlob({ type: 'image/jpeg', quality });
}

/** Fills an empty journal according to the `seed` and `count` URL parameters. */
export async function seedJournal(services, { seed, count }) {
    if (!seed || Object.values(await countAllRecords(services)).some(Boolean)) return;

    const records = buildSeedRecords(seed, {
        count: count && Number(count),
        today: toDateString(services.clock.now()),
    });
    const paintAll = encoding =>
        Promise.all(PHOTO_SCENES.map(scene => paintPhoto(scene, encoding)));
    const [photoBlobs, thumbnailBlobs] = [
        await paintAll(PHOTO_ENCODING),
        await paintAll(THUMBNAIL_ENCODING),
    ];
    const photosWithFiles = seed === 'edge' ? [] : records.photos;
    await setMany(
        photosWithFiles.flatMap(({ fileName }, index) => [
            [getPhotoPath(fileName), photoBlobs[index % PHOTO_SCENES.length]],
            [getPhotoPath(getThumbnailName(fileName)), thumbnailBlobs[index % PHOTO_SCENES.length]],
        ]),
    );
    await replaceAllRecords(services, records, {});
}
