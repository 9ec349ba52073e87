import { DatabaseVersionError } from '../lib/errors';
import { runTransaction } from './transaction';

// A released migration never changes, so it uses no constant from outside this file.
const V1_DATE_PATTERN = "'[0-9][0-9][0-9][0-9]-[01][0-9]-[0-3][0-9]'";

const V1_PROMPT_KEYS = `(
    'firstImpression', 'tour', 'academics', 'housing', 'dining', 'social',
    'athletics', 'location', 'cost', 'career', 'feeling', 'verdict'
)`;

const V1_SCHOOL_COLUMNS = `
    scorecard_id INTEGER,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
    city TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state GLOB '[A-Z][A-Z]'),
    enrollment INTEGER CHECK (enrollment >= 0),
    admission_rate REAL CHECK (admission_rate BETWEEN 0 AND 1),
    tuition_in_state INTEGER CHECK (tuition_in_state >= 0),
    tuition_out_state INTEGER CHECK (tuition_out_state >= 0),
    setting TEXT NOT NULL CHECK (setting IN ('city', 'suburb', 'town', 'rural', 'unknown'))
`;

const V1_SCHEMA = `
    CREATE TABLE colleges (
        id TEXT PRIMARY KEY NOT NULL,
        ${V1_SCHOOL_COLUMNS},
        visit_date TEXT NOT NULL CHECK (visit_date GLOB ${V1_DATE_PATTERN}),
        created_at TEXT NOT NULL,
        updated_at TEXT NOT NULL
    );

    CREATE TABLE prompt_entries (
        id TEXT PRIMARY KEY NOT NULL,
        college_id TEXT NOT NULL REFERENCES colleges (id) ON DELETE CASCADE,
        prompt_key TEXT NOT NULL CHECK (prompt_key IN ${V1_PROMPT_KEYS}),
        rating INTEGER CHECK (rating IN (1, 2, 3, 4, 5)),
        note TEXT NOT NULL CHECK (length(note) <= 10000),
        updated_at TEXT NOT NULL,
        UNIQUE (college_id, prompt_key)
    );

    CREATE TABLE photos (
        sequence INTEGER PRIMARY KEY,
        id TEXT NOT NULL UNIQUE,
        college_id TEXT NOT NULL REFERENCES colleges (id) ON DELETE CASCADE,
        prompt_key TEXT CHECK (prompt_key IN ${V1_PROMPT_KEYS}),
        file_name TEXT NOT NULL UNIQUE CHECK (file_name NOT GLOB '*/*'),
        width INTEGER NOT NULL CHECK (width > 0),
        height INTEGER NOT NULL CHECK (height > 0),
        created_at TEXT NOT NULL
    );
    CREATE INDEX photos_by_college ON photos (college_id, prompt_key);

    CREATE TABLE plans (
        id TEXT PRIMARY KEY NOT NULL,
        ${V1_SCHOOL_COLUMNS},
        date TEXT NOT NULL CHECK (date GLOB ${V1_DATE_PATTERN}),
        start_time TEXT CHECK (start_time GLOB '[0-2][0-9]:[0-5][0-9]'),
        note TEXT NOT NULL CHECK (length(note) <= 10000),
        notification_ids TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(notification_ids)),
        college_id TEXT REFERENCES colleges (id) ON DELETE SET NULL,
        created_at TEXT NOT NULL
    );
    CREATE INDEX plans_by_college ON plans (college_id);

    CREATE TABLE wishlist_items (
        id TEXT PRIMARY KEY NOT NULL,
        ${V1_SCHOOL_COLUMNS},
        added_at TEXT NOT NULL
    );

    CREATE TABLE entitlement (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        is_premium INTEGER NOT NULL CHECK (is_premium IN (0, 1)),
        product_id TEXT,
        expires_at TEXT,
        last_checked_at TEXT
    );
    INSERT INTO entitlement (id, is_premium) VALUES (1, 0);

    CREATE TABLE pending_operations (
        name TEXT PRIMARY KEY NOT NULL,
        payload TEXT NOT NULL CHECK (json_valid(payload))
    );
`;

/** The script at index N upgrades user_version N to N + 1. */
const MIGRATIONS = [V1_SCHEMA];

export async function migrateDatabase(connection) {
    const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version');
    if (storedVersion > MIGRATIONS.length)
        throw new DatabaseVersionError(storedVersion, MIGRATIONS.length);

    for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
        await runTransaction(connection, () =>
            connection.execAsync(`${MIGRATIONS[version]}; PRAGMA user_version = ${version + 1};`),
        );
    }
}
