import { formatNumber } from '../lib/format';
import { MAX_NOTE_LENGTH } from '../lib/prompts';
import { Text } from './Text';

const COUNTER_THRESHOLD = 9000;

export function NoteLengthCounter({ length }) {
    if (length < COUNTER_THRESHOLD) return null;
    const isFull = length >= MAX_NOTE_LENGTH;
    const limit = formatNumber(MAX_NOTE_LENGTH);
    return (
        <Text aria-live="polite" variant="footnote" color={isFull ? 'error' : 'textSecondary'}>
            {isFull
                ? `This note is full: ${limit} characters is the limit.`
                : `${formatNumber(length)} of ${limit} characters`}
        </Text>
    );
}
