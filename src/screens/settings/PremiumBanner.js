import { StyleSheet } from 'react-native';

import { AccentGradient } from '../../components/AccentGradient';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radius, spacing } from '../../theme/tokens';

export function PremiumBanner({ isPremium, onPress }) {
    const title = isPremium ? 'Premium' : 'Free plan';
    const detail = isPremium
        ? 'Unlimited colleges and PDF export'
        : 'Go Premium for unlimited colleges';

    return (
        <Touchable label={`${title}, ${detail}`} onPress={onPress} style={styles.banner}>
            <AccentGradient borderRadius={radius.card} />
            <Icon name="sparkles" size={26} color="onAccent" />
            <Column isFlexible>
                <Text variant="heading" color="onAccent">
                    {title}
                </Text>
                <Text variant="caption" color="onAccent">
                    {detail}
                </Text>
            </Column>
            <Icon name="chevron-forward" color="onAccent" />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
});
