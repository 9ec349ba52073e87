import { clampOffset, getSwipeTargetIndex, getZoomedOffset } from '../photoGestures';
import { getResizeTarget } from '../photos';

test.each([
    [{ width: 4032, height: 3024 }, { width: 1600 }],
    [{ width: 3024, height: 4032 }, { height: 1600 }],
    [{ width: 1600, height: 900 }, null],
])('resizes %j to %j', (size, expectedTarget) => {
    expect(getResizeTarget(size, 1600)).toEqual(expectedTarget);
});

test.each([
    ['a long drag left goes forward', { translationX: -200, velocityX: 0 }, 1, 2],
    ['a flick right goes back', { translationX: 20, velocityX: 900 }, 1, 0],
    ['a short drag stays', { translationX: -40, velocityX: 0 }, 1, 1],
    ['a drag past the last photo stays', { translationX: -300, velocityX: 0 }, 2, 2],
])('%s', (_, event, index, expectedIndex) => {
    expect(getSwipeTargetIndex(event, 390, index, 3)).toBe(expectedIndex);
});

test('stops a zoomed photo at its edge', () => {
    expect(clampOffset(500, 780, 390)).toBe(195);
});

test('keeps the focal point still while zooming', () => {
    expect(getZoomedOffset(0, 100, 2)).toBe(-100);
});
