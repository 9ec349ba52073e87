import { JSONParser, TokenType } from '@streamparser/json';

import {
    assertBackupFormat,
    assertBackupIntegrity,
    assertBackupVersion,
    MAX_RECORD_BYTES,
    parseBackupRecord,
    parseBackupSettings,
    SECTION_NAMES,
} from './backupFormat';
import { InvalidBackupError } from './errors';
import { formatMegabytes } from './format';

const MAX_NESTING_DEPTH = 64;

const HEADER_PATHS = ['$.format', '$.version', '$.settings'];
const RECORD_PATHS = SECTION_NAMES.map(section => `$.${section}.*`);

/**
 * Returns a token listener that bounds nesting and adds the key of each top-level array to
 * arrayKeys. Value events cannot tell an empty section from an absent one.
 */
function createStructureListener(arrayKeys) {
    let depth = 0;
    let lastString = null;

    return function trackToken({ token, value }) {
        if (token === TokenType.STRING && depth === 1) lastString = value;
        if (token === TokenType.LEFT_BRACKET && depth === 1) arrayKeys.add(lastString);
        if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth += 1;
        if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth -= 1;
        if (depth > MAX_NESTING_DEPTH) {
            throw new InvalidBackupError(
                `Its data is nested more than ${MAX_NESTING_DEPTH} levels deep.`,
            );
        }
    };
}

/**
 * Creates a validating parser that is fed a backup in chunks and retains no photo data.
 * Both methods throw an InvalidBackupError that names the cause.
 */
export function createBackupParser() {
    const parser = new JSONParser({ paths: [...HEADER_PATHS, ...RECORD_PATHS], keepStack: false });
    const header = {};
    const records = Object.fromEntries(SECTION_NAMES.map(section => [section, []]));
    const arrayKeys = new Set();
    const completedPhotos = [];
    let totalByteCount = 0;
    let unparsedByteCount = 0;

    function acceptHeaderValue(key, value) {
        if (key === 'format') assertBackupFormat(value);
        if (key === 'version' && header.format) assertBackupVersion(value);
        header[key] = value;
    }

    function acceptRecord(section, value) {
        const index = records[section].length;
        const { data, ...record } = parseBackupRecord(section, index, value);
        records[section].push(record);
        if (section === 'photos') completedPhotos.push({ index, data });
    }

    parser.onToken = createStructureListener(arrayKeys);
    parser.onValue = ({ key, value, stack }) => {
        unparsedByteCount = 0;
        if (stack.length === 1) acceptHeaderValue(key, value);
        else acceptRecord(stack[1].key, value);
    };

    return {
        /** Parses a Uint8Array, and returns the `{ index, data }` of each photo that it completes. */
        parseChunk(bytes) {
            totalByteCount += bytes.length;
            unparsedByteCount += bytes.length;
            try {
                parser.write(bytes);
            } catch (error) {
                if (error instanceof InvalidBackupError) throw error;
                throw new InvalidBackupError('The file is damaged, or is not JSON text in UTF-8.', {
                    cause: error,
                });
            }
            if (unparsedByteCount > MAX_RECORD_BYTES) {
                throw new InvalidBackupError(
                    `One of its records is larger than ${formatMegabytes(MAX_RECORD_BYTES)}.`,
                );
            }
            return completedPhotos.splice(0);
        },

        /** Validates the complete document, and returns `{ records, settings }`. */
        getBackup() {
            if (totalByteCount === 0) throw new InvalidBackupError('The file is empty.');
            if (!parser.isEnded)
                throw new InvalidBackupError(
                    'The file is cut short. It may not have finished downloading.',
                );
            assertBackupFormat(header.format);
            assertBackupVersion(header.version);
            const missingSection = SECTION_NAMES.find(section => !arrayKeys.has(section));
            if (missingSection)
                throw new InvalidBackupError(`Its list of ${missingSection} is missing.`);
            assertBackupIntegrity(records);
            return { records, settings: parseBackupSettings(header.settings) };
        },
    };
}
