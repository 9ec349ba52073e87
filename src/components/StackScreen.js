import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

/** The distance in points that is kept between the caret and the keyboard. */
const CARET_CLEARANCE = 72;

/** A scroll view that keeps the caret above the keyboard and its end above the home indicator. */
export function FormScrollView({ contentContainerStyle, ...props }) {
    const insets = useSafeAreaInsets();
    return (
        <KeyboardAwareScrollView
            testID="form-scroll-view"
            bottomOffset={CARET_CLEARANCE}
            // Otherwise closing the keyboard would undo any scrolling done while it was open.
            disableScrollOnKeyboardHide
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            contentContainerStyle={[
                { paddingBottom: insets.bottom + spacing.lg },
                contentContainerStyle,
            ]}
            {...props}
        />
    );
}

export function BackButton({ variant }) {
    const navigation = useNavigation();
    return (
        <IconButton
            icon="chevron-back"
            label="Back"
            variant={variant}
            onPress={navigation.goBack}
        />
    );
}

/** The frame of a pushed screen: Back, a title, and scrolling content between optional fixed parts. */
export function StackScreen({ title, header, footer, children }) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <View style={[styles.screen, { paddingTop: insets.top }]}>
            <View style={styles.header}>
                <Row>
                    <BackButton />
                    <Text
                        role="heading"
                        variant="heading"
                        isCentered
                        isCompact
                        numberOfLines={1}
                        style={styles.title}
                    >
                        {title}
                    </Text>
                </Row>
                {header}
            </View>
            <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
            {footer && (
                <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
                    {footer}
                </View>
            )}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.background },
    header: { gap: spacing.md, paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
    footer: {
        gap: spacing.sm,
        paddingTop: spacing.md,
        paddingHorizontal: spacing.lg,
        backgroundColor: colors.surface,
    },
    title: { flex: 1, marginRight: MIN_TOUCH_SIZE + spacing.sm },
    content: {
        flexGrow: 1,
        gap: spacing.md,
        paddingTop: spacing.xs,
        paddingHorizontal: spacing.lg,
    },
}));
