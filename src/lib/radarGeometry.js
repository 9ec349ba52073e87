import { DIMENSIONS, MAX_RATING } from './prompts';

/** Returns the point of score on an axis, relative to the center. Axis 0 points up. */
export function getRadarPoint(axisIndex, score, radius) {
    const angle = (2 * Math.PI * axisIndex) / DIMENSIONS.length;
    const distance = (radius * score) / MAX_RATING;
    return { x: distance * Math.sin(angle), y: -distance * Math.cos(angle) };
}

/** Returns the SVG `points` of one score an axis. A null score is drawn at 0. */
export function getPolygonPoints(scores, radius) {
    return scores
        .map((score, axisIndex) => getRadarPoint(axisIndex, score ?? 0, radius))
        .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
        .join(' ');
}
