/** The backup document; docs/backup-format.md describes it. */
import { z } from 'zod/v3';

import { InvalidBackupError } from './errors';
import {
    collegeSchema,
    entrySchema,
    photoSchema,
    planSchema,
    settingsSchema,
    wishlistItemSchema,
} from './schemas';

const BACKUP_FORMAT = 'quadnotes-backup';
const BACKUP_VERSION = 1;

export const MAX_BACKUP_BYTES = 4_000_000_000;
export const MAX_RECORD_BYTES = 20_000_000;

const SECTIONS = {
    colleges: { label: 'College', schema: collegeSchema },
    entries: { label: 'Journal entry', schema: entrySchema },
    plans: { label: 'Planned visit', schema: planSchema },
    wishlist: { label: 'Wishlist school', schema: wishlistItemSchema },
    photos: { label: 'Photo', schema: photoSchema.extend({ data: z.string() }) },
};

export const SECTION_NAMES = Object.keys(SECTIONS);

export const BACKUP_FOOTER = '\n]}\n';

/** Returns the document up to the opening bracket of `photos`, which is written last. */
export function serializeBackupHeader({ colleges, entries, plans, wishlist }, settings, now) {
    const header = {
        format: BACKUP_FORMAT,
        version: BACKUP_VERSION,
        exportedAt: now.toISOString(),
        settings,
        colleges,
        entries,
        plans,
        wishlist,
    };
    return `${JSON.stringify(header).slice(0, -1)},"photos":[`;
}

export function serializeBackupPhoto({ fileName, ...photo }, data, isFirst) {
    return `${isFirst ? '' : ','}\n${JSON.stringify({ ...photo, data })}`;
}

export function createRecordError(section, index, problem, options) {
    return new InvalidBackupError(`${SECTIONS[section].label} ${index + 1} ${problem}.`, options);
}

function describeIssue({ path: [field] }, value) {
    if (field === undefined) return 'is not a record';
    if (value[field] === undefined) return `has no ${field}`;
    return `has an invalid ${field}: ${JSON.stringify(value[field]).slice(0, 40)}`;
}

export function parseBackupRecord(section, index, value) {
    const { data, error } = SECTIONS[section].schema.safeParse(value);
    if (error) throw createRecordError(section, index, describeIssue(error.issues[0], value));
    return data;
}

export function parseBackupSettings(value) {
    const { data, error } = settingsSchema.safeParse(value);
    if (error)
        throw new InvalidBackupError(
            `The settings entry ${describeIssue(error.issues[0], value)}.`,
        );
    return data;
}

export function assertBackupFormat(format) {
    if (format !== BACKUP_FORMAT)
        throw new InvalidBackupError('This file was not made by Export My Data in Quadnotes.');
}

export function assertBackupVersion(version) {
    if (version === BACKUP_VERSION) return;
    throw new InvalidBackupError(
        Number.isInteger(version) && version > BACKUP_VERSION
            ? `It is a version ${version} backup. Update Quadnotes to open it.`
            : 'Its version is missing or not recognized.',
    );
}

function assertUniqueKeys(section, records, getKey, problem) {
    const keys = new Set();
    records.forEach((record, index) => {
        if (keys.has(getKey(record))) throw createRecordError(section, index, problem);
        keys.add(getKey(record));
    });
}

/** Checks the rules that span records: unique keys and existing colleges. */
export function assertBackupIntegrity(records) {
    const collegeIds = new Set(records.colleges.map(college => college.id));
    for (const section of SECTION_NAMES) {
        assertUniqueKeys(section, records[section], record => record.id, 'has a duplicate id');
        const danglingIndex = records[section].findIndex(
            ({ collegeId }) => collegeId && !collegeIds.has(collegeId),
        );
        if (danglingIndex >= 0)
            throw createRecordError(
                section,
                danglingIndex,
                'belongs to a college that is not in the file',
            );
    }
    assertUniqueKeys(
        'entries',
        records.entries,
        entry => `${entry.collegeId}/${entry.promptKey}`,
        'repeats a prompt of the same college',
    );
}
