import { useAnnouncement } from '../hooks/useAnnouncement';
import { formatNumber } from '../lib/format';
import { MAX_NOTE_LENGTH } from '../lib/prompts';
import { Text } from './Text';

const COUNTER_THRESHOLD = 9000;
const LIMIT_TEXT = formatNumber(MAX_NOTE_LENGTH);
const FULL_MESSAGE = `This note is full: ${LIMIT_TEXT} characters is the limit.`;

export function NoteLengthCounter({ length }) {
    const isFull = length >= MAX_NOTE_LENGTH;
    useAnnouncement(isFull && FULL_MESSAGE);
    if (length < COUNTER_THRESHOLD) return null;

    return (
        <Text variant="footnote" color={isFull ? 'error' : 'textSecondary'}>
            {isFull ? FULL_MESSAGE : `${formatNumber(length)} of ${LIMIT_TEXT} characters`}
        </Text>
    );
}
