import { memo } from 'react';
import { View } from 'react-native';

import { PROMPT_KEYS } from '../lib/prompts';
import { createThemedStyles } from '../theme/ThemeProvider';
import { radius } from '../theme/tokens';
import { Row } from './Layout';
import { Text } from './Text';

export function describeProgress(ratedKeys) {
    return `${ratedKeys.length} of ${PROMPT_KEYS.length} rated`;
}

const Segment = memo(function Segment({ isRated }) {
    const styles = useStyles();
    return <View style={[styles.segment, isRated && styles.rated]} />;
});

/** One segment a prompt, in tour order, filled when its key is in ratedKeys. */
export function RatedProgress({ ratedKeys }) {
    const styles = useStyles();
    return (
        <Row isWrapping>
            <View style={styles.segments}>
                {PROMPT_KEYS.map(key => (
                    <Segment key={key} isRated={ratedKeys.includes(key)} />
                ))}
            </View>
            <Text variant="caption" color="textSecondary">
                {describeProgress(ratedKeys)}
            </Text>
        </Row>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    segments: { flexGrow: 1, minWidth: 140, flexDirection: 'row', gap: 3 },
    segment: { flex: 1, height: 5, borderRadius: radius.round, backgroundColor: colors.border },
    rated: { backgroundColor: colors.rating },
}));
