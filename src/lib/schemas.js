import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod/v3';

import { MAX_COMPARED_COLLEGES } from './comparison';
import { ValidationError } from './errors';
import { MAX_NOTE_LENGTH, MAX_RATING, PROMPT_KEYS } from './prompts';
import { CAMPUS_SETTINGS } from './schools';

export const MAX_NAME_LENGTH = 120;

const TOO_LONG_MESSAGE = `Use ${MAX_NAME_LENGTH} characters or fewer.`;

/**
 * Removes two invisible characters: U+0000, at which SQLite's C interface would end the text, and
 * U+FEFF, which the backup parser drops.
 */
export function removeUnstorableCharacters(text) {
    return text.replace(/[\0\uFEFF]/g, '');
}

const text = z.string().transform(removeUnstorableCharacters);
const integer = z.number().int().safe();
const id = z.string().uuid();
const date = z.string({ message: 'Choose a date.' }).date();
const time = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
// Timestamps are sorted as text, so every offset is converted to one UTC form.
const timestamp = z
    .string()
    .regex(/[T ][\d:.]+(Z|[+-]\d\d:?\d\d)$/)
    .transform(value => parseISO(value))
    .pipe(z.date())
    .transform(instant => instant.toISOString());
const note = text.pipe(z.string().max(MAX_NOTE_LENGTH));
const nullableCount = integer.nonnegative().nullable();
const shortText = z.string().trim().max(MAX_NAME_LENGTH, TOO_LONG_MESSAGE);

export const schoolDetailsSchema = z.object({
    name: text.pipe(shortText.min(1, 'Enter the college’s name.')),
    city: text.pipe(shortText),
    state: z
        .string()
        .trim()
        .regex(/^[a-z]{2}$/i, 'Enter the two-letter state code, like OH.')
        .toUpperCase(),
});

export const schoolSchema = schoolDetailsSchema.extend({
    scorecardId: nullableCount,
    enrollment: nullableCount,
    admissionRate: z.number().min(0).max(1).nullable(),
    tuitionInState: nullableCount,
    tuitionOutState: nullableCount,
    setting: z.enum(CAMPUS_SETTINGS),
});

export const collegeSchema = schoolSchema.extend({
    id,
    visitDate: date,
    createdAt: timestamp,
    updatedAt: timestamp,
});

export const entrySchema = z.object({
    id,
    collegeId: id,
    promptKey: z.enum(PROMPT_KEYS),
    rating: integer.min(1).max(MAX_RATING).nullable(),
    note,
    updatedAt: timestamp,
});

export const photoSchema = z.object({
    id,
    collegeId: id,
    promptKey: z.enum(PROMPT_KEYS).nullable(),
    width: integer.positive(),
    height: integer.positive(),
    createdAt: timestamp,
});

export const planSchema = schoolSchema.extend({
    id,
    date,
    startTime: time.nullable(),
    note,
    collegeId: id.nullable(),
    createdAt: timestamp,
});

export const planFormSchema = planSchema.pick({ date: true, startTime: true, note: true }).extend({
    school: z.object(schoolSchema.shape, { message: 'Choose a school.' }),
});

export const wishlistItemSchema = schoolSchema.extend({ id, addedAt: timestamp });

export const settingsSchema = z.object({
    eveningReminderTime: time.default('19:00'),
    morningReminderTime: time.default('08:00'),
    compareSelection: z.array(id).max(MAX_COMPARED_COLLEGES).default([]),
    compareSeriesIndexes: z.record(id, integer.min(0).lt(MAX_COMPARED_COLLEGES)).default({}),
    appearance: z.enum(['system', 'light', 'dark']).default('system'),
});

export const DEFAULT_SETTINGS = settingsSchema.parse({});

/** Returns the parsed values, or throws a ValidationError with one message a field. */
export function parseFields(schema, values) {
    const { data, error } = schema.safeParse(values);
    if (!error) return data;
    throw new ValidationError(
        Object.fromEntries(error.issues.map(issue => [issue.path[0], issue.message])),
    );
}
