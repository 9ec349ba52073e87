import { formatMegabytes } from './format';

/** An addition exceeds the current tier. limitName is a key of getLimits(), or 'pdf'. */
export class LimitError extends Error {
    constructor(limitName, isPremium) {
        super(`limit "${limitName}" reached with isPremium=${isPremium}`);
        this.limitName = limitName;
        this.isPremium = isPremium;
    }
}

/** fieldErrors maps each invalid field to the text shown beside it. */
export class ValidationError extends Error {
    constructor(fieldErrors) {
        super(`invalid fields: ${Object.keys(fieldErrors).join(', ')}`);
        this.fieldErrors = fieldErrors;
    }
}

/** A file is not an importable backup. userMessage names the cause. */
export class InvalidBackupError extends Error {
    constructor(userMessage, options) {
        super(`invalid backup: ${userMessage}`, options);
        this.userMessage = userMessage;
    }
}

export class UnreadableImageError extends Error {
    constructor(uri, options) {
        super(`image at ${uri} could not be decoded`, options);
        this.userMessage = 'The file isn’t an image that Quadnotes can read.';
    }
}

export class InsufficientStorageError extends Error {
    constructor(requiredBytes, availableBytes) {
        super(`requiredBytes ${requiredBytes} exceeds availableBytes ${availableBytes}`);
        this.userMessage = `Not enough free storage. Free up ${formatMegabytes(requiredBytes - availableBytes)} and try again.`;
    }
}

export class DatabaseVersionError extends Error {
    constructor(version, supportedVersion) {
        super(`database version ${version} is newer than supported version ${supportedVersion}`);
        this.userMessage =
            'It was saved by a newer version of Quadnotes. Update the app to open it.';
    }
}

export class CancelledError extends Error {
    constructor() {
        super('operation cancelled by signal');
    }
}

export function assertNotCancelled(signal) {
    if (signal?.aborted) throw new CancelledError();
}

/** Matches the full-disk messages of SQLite, POSIX and Foundation; no error code is shared. */
export function isStorageFullError(error) {
    return /disk is full|ENOSPC|no space left|enough space|out of space/i.test(error?.message);
}

/** Returns the cause of error in the student's words, or undefined when it is not known. */
export function describeError(error) {
    if (isStorageFullError(error))
        return 'Your phone is out of storage. Free up some space and try again.';
    return error?.userMessage;
}
