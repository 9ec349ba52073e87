import { View } from 'react-native';

import { PROMPT_KEYS } from '../lib/prompts';
import { getRatedEntries } from '../lib/scores';
import { createThemedStyles } from '../theme/ThemeProvider';
import { radius } from '../theme/tokens';
import { Row } from './Layout';
import { Text } from './Text';

export function describeProgress(entries) {
    return `${getRatedEntries(entries).length} of ${PROMPT_KEYS.length} rated`;
}

/** One segment a prompt, in tour order, filled when that prompt is rated. */
export function RatedProgress({ entries }) {
    const styles = useStyles();
    const ratedKeys = getRatedEntries(entries).map(entry => entry.promptKey);
    return (
        <Row isWrapping>
            <View style={styles.segments}>
                {PROMPT_KEYS.map(key => (
                    <View
                        key={key}
                        style={[styles.segment, ratedKeys.includes(key) && styles.rated]}
                    />
                ))}
            </View>
            <Text variant="caption" color="textSecondary">
                {describeProgress(entries)}
            </Text>
        </Row>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    segments: { flexGrow: 1, minWidth: 140, flexDirection: 'row', gap: 3 },
    segment: { flex: 1, height: 5, borderRadius: radius.round, backgroundColor: colors.border },
    rated: { backgroundColor: colors.rating },
}));
