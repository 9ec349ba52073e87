/** The geometry of the photo viewer. Each function is a worklet, so gestures can call it. */

export const MAX_ZOOM = 4;
export const DOUBLE_TAP_ZOOM = 2.5;

/** How far ahead a released swipe is projected from its velocity, in seconds. */
const PROJECTION_SECONDS = 0.2;

/** Returns the size of photo when it is fitted inside viewport. */
export function getFittedSize(photo, viewport) {
    'worklet';
    const scale = Math.min(viewport.width / photo.width, viewport.height / photo.height);
    return { width: photo.width * scale, height: photo.height * scale };
}

/** Limits offset along one axis so that no gap opens between the content and the viewport. */
export function clampOffset(offset, contentLength, viewportLength) {
    'worklet';
    const maxOffset = Math.max(0, (contentLength - viewportLength) / 2);
    return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Returns the offset that keeps the point at focal still while the zoom changes by zoomRatio. */
export function getZoomedOffset(offset, focal, zoomRatio) {
    'worklet';
    return focal + (offset - focal) * zoomRatio;
}

/** Returns the index that a released swipe settles on: the same photo or a neighbor. */
export function getSwipeTargetIndex({ translationX, velocityX }, pageWidth, index, photoCount) {
    'worklet';
    const distance = translationX + velocityX * PROJECTION_SECONDS;
    const step = Math.abs(distance) > pageWidth / 3 ? -Math.sign(distance) : 0;
    return Math.min(photoCount - 1, Math.max(0, index + step));
}
