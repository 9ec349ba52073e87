import { PHOTO_GROUP_KEYS } from './prompts';

export const PHOTO_ENCODING = { maxEdge: 1600, quality: 0.7 };
export const THUMBNAIL_ENCODING = { maxEdge: 320, quality: 0.7 };

export const PHOTO_DIRECTORY = 'documents/photos';

export function getThumbnailName(fileName) {
    return fileName.replace(/\.jpg$/, '.thumb.jpg');
}

/** Returns the names of both files that belong to a photo. */
export function getPhotoFileNames(fileName) {
    return [fileName, getThumbnailName(fileName)];
}

export function getPhotoPath(fileName) {
    return `${PHOTO_DIRECTORY}/${fileName}`;
}

/** Sorts header photos first, then by tour order, keeping insertion order within a prompt. */
export function sortPhotos(photos) {
    const getGroupIndex = photo => PHOTO_GROUP_KEYS.indexOf(photo.promptKey);
    return [...photos].sort((a, b) => getGroupIndex(a) - getGroupIndex(b));
}

/** Returns the longer edge limited to maxEdge, or null when the image already fits. */
export function getResizeTarget({ width, height }, maxEdge) {
    if (Math.max(width, height) <= maxEdge) return null;
    return width >= height ? { width: maxEdge } : { height: maxEdge };
}
