import { createTaskQueue } from '../lib/taskQueue';

/** Returns runExclusive(services, task), which serializes the tasks of one services object. */
export function createLock() {
    const queues = new WeakMap();

    return function runExclusive(services, task) {
        if (!queues.has(services)) queues.set(services, createTaskQueue());
        return queues.get(services)(task);
    };
}

/** Held while a file may exist without its row, so that the cleanup never removes it. */
export const runWithFileLock = createLock();
