/** Creates the clock service. */
export function createClock() {
    return { now: () => new Date() };
}
