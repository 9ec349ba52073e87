import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';
import { Column } from '../Layout';
import { Text } from '../Text';
import { IconTile } from '../Tile';

const ANIMATION = { duration: 220 };

/** The library ignores close() before its first layout, and then never calls onClose. */
const CLOSE_TIMEOUT_MS = ANIMATION.duration + 100;

// The library's own background and handle are announced as sliders.
function SheetBackground({ style }) {
    return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
    return <View style={useStyles().handle} />;
}

/**
 * A bottom sheet that opens on mount, so each opening is a new instance. Back, the backdrop and
 * the screen reader's escape call onCancel; the owner answers by setting isClosing.
 */
export function Sheet({
    icon,
    isDestructive,
    title,
    message,
    isDismissible = true,
    isClosing,
    onCancel,
    onClosed,
    children,
}) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { system } = useServices();
    const sheetRef = useRef(null);
    const animatedIndex = useSharedValue(-1);
    const backdropStyle = useAnimatedStyle(() => ({
        opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
    }));
    const notifyClosed = useEffectEvent(onClosed);
    const consumeBack = useEffectEvent(() => {
        onCancel();
        return true;
    });

    useAnnouncement(title);

    useEffect(() => system.addBackListener(() => consumeBack()), [system]);

    useEffect(() => {
        if (!isClosing) return undefined;
        sheetRef.current.close();
        const timeoutId = setTimeout(() => notifyClosed(), CLOSE_TIMEOUT_MS);
        return () => clearTimeout(timeoutId);
    }, [isClosing]);

    return (
        <View
            role="dialog"
            aria-modal
            accessibilityViewIsModal
            collapsable={false}
            aria-label={title}
            onAccessibilityEscape={onCancel}
            style={StyleSheet.absoluteFill}
        >
            <Animated.View style={[styles.backdrop, backdropStyle]}>
                {isDismissible && (
                    <Pressable
                        role="button"
                        aria-label="Dismiss"
                        onPress={onCancel}
                        style={StyleSheet.absoluteFill}
                    />
                )}
            </Animated.View>
            <BottomSheet
                ref={sheetRef}
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                animatedIndex={animatedIndex}
                animationConfigs={ANIMATION}
                topInset={insets.top + spacing.xl}
                enablePanDownToClose={isDismissible}
                // A drag on the content belongs to it, for example to the time wheel.
                enableContentPanningGesture={false}
                backgroundComponent={SheetBackground}
                handleComponent={SheetHandle}
                onClose={onClosed}
            >
                <BottomSheetScrollView
                    contentContainerStyle={[
                        styles.content,
                        { paddingBottom: insets.bottom + spacing.lg },
                    ]}
                >
                    <Column gap="xs" style={styles.heading}>
                        {icon && (
                            <View style={styles.icon}>
                                <IconTile icon={icon} size={56} isDestructive={isDestructive} />
                            </View>
                        )}
                        <Text role="heading" variant="title" isCentered>
                            {title}
                        </Text>
                        {message && (
                            <Text color="textSecondary" isCentered>
                                {message}
                            </Text>
                        )}
                    </Column>
                    {children}
                </BottomSheetScrollView>
            </BottomSheet>
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
    background: {
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
        backgroundColor: colors.surface,
    },
    handle: {
        alignSelf: 'center',
        width: 40,
        height: 5,
        marginVertical: spacing.md,
        borderRadius: radius.round,
        backgroundColor: colors.border,
    },
    content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
    heading: { marginBottom: spacing.sm, paddingHorizontal: spacing.sm },
    icon: { alignItems: 'center', marginBottom: spacing.sm },
}));
