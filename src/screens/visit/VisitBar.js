import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ImageScrim } from '../../components/ImageScrim';
import { Column, Row } from '../../components/Layout';
import { BackButton } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { describeScore } from '../../components/Tile';
import { formatScore } from '../../lib/format';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { JumpChips } from './JumpChips';
import { SaveErrorNotice, SaveStatus } from './SaveStatus';
import { useLiveScore } from './useLiveScore';

function CompactTitle({ name, autosave }) {
    const styles = useStyles();
    const score = useLiveScore(autosave);
    return (
        <Column isFlexible style={styles.title}>
            <Text variant="heading" numberOfLines={1} isCompact>
                {name}
            </Text>
            <Row>
                <Row gap="xs">
                    <Icon name="star" size={14} color="rating" />
                    <Text
                        accessibilityLabel={describeScore(score)}
                        variant="captionStrong"
                        isCompact
                    >
                        {formatScore(score)}
                    </Text>
                </Row>
                <SaveStatus autosave={autosave} />
            </Row>
        </Column>
    );
}

/** The controls above the journal: buttons over the hero, or the compact bar once it scrolls away. */
export function VisitBar({
    name,
    autosave,
    isCompact,
    activeIndex,
    onMeasure,
    onAddPhoto,
    onOpenMenu,
    onSelectPrompt,
}) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const variant = isCompact ? 'surface' : 'overlay';

    return (
        <View
            onLayout={event => onMeasure(event.nativeEvent.layout.height)}
            style={[
                styles.bar,
                { paddingTop: insets.top + spacing.sm },
                isCompact && styles.compact,
            ]}
        >
            {!isCompact && <ImageScrim />}
            <Row style={styles.buttons}>
                <BackButton variant={variant} />
                {isCompact ? (
                    <CompactTitle name={name} autosave={autosave} />
                ) : (
                    <IconButton
                        variant={variant}
                        icon="camera-outline"
                        label="Add photo"
                        onPress={onAddPhoto}
                        style={styles.camera}
                    />
                )}
                <IconButton
                    variant={variant}
                    icon="ellipsis-horizontal"
                    label="More options"
                    onPress={onOpenMenu}
                />
            </Row>
            {isCompact && (
                <JumpChips
                    autosave={autosave}
                    activeIndex={activeIndex}
                    onSelect={onSelectPrompt}
                />
            )}
            <SaveErrorNotice autosave={autosave} style={styles.error} />
        </View>
    );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
    bar: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        zIndex: 1,
        gap: spacing.xs,
        paddingBottom: spacing.xs,
        pointerEvents: 'box-none',
    },
    compact: { backgroundColor: colors.background, boxShadow: shadows.card, pointerEvents: 'auto' },
    buttons: { paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
    camera: { marginLeft: 'auto' },
    title: { alignItems: 'center' },
    error: { marginVertical: spacing.xs, marginHorizontal: spacing.lg },
}));
