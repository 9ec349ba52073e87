import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Illustration } from '../../components/Illustration';
import { ImageScrim } from '../../components/ImageScrim';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useIsPremium } from '../../hooks/queries';
import { useOverlay } from '../../hooks/useOverlay';
import { usePremiumActions } from '../../hooks/usePremium';
import { getLimits } from '../../lib/limits';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { PurchasePanel } from './PurchasePanel';
import { TierTable } from './TierTable';

/** The height that the offer and its terms need; the illustration takes what is left. */
const CONTENT_HEIGHT = 620;
const MIN_HERO_HEIGHT = 72;

const FREE_LIMITS = getLimits(false);

const REASONS = {
    colleges: `You’ve filled your ${FREE_LIMITS.colleges} free colleges.`,
    plans: `You’ve used your ${FREE_LIMITS.plans} free planned visits.`,
    wishlist: `You’ve used your ${FREE_LIMITS.wishlist} free wishlist saves.`,
    photos: `You’ve added this college’s ${FREE_LIMITS.photos} free photos.`,
    pdf: 'PDF export is part of Premium.',
};

/** Route params: the `limitName` that was reached, when the paywall blocks an action. */
export function PaywallScreen({ navigation, route }) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { height: windowHeight } = useWindowDimensions();
    const heroHeight = Math.max(insets.top + MIN_HERO_HEIGHT, windowHeight - CONTENT_HEIGHT);
    const { showToast } = useOverlay();
    const isPremium = useIsPremium();
    const [wasPremiumOnOpen] = useState(isPremium);
    const { manageSubscription } = usePremiumActions();
    const isUnlocked = useIsFocused() && isPremium && !wasPremiumOnOpen;

    // Covers a purchase, a restore and a parent's later approval alike.
    useEffect(() => {
        if (!isUnlocked) return;
        showToast({ tone: 'success', title: 'Welcome to Premium' });
        navigation.goBack();
    }, [isUnlocked, navigation, showToast]);

    const reason =
        REASONS[route.params?.limitName] ?? 'Keep every tour, plan and photo in one place.';
    return (
        <View style={styles.screen}>
            <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom + spacing.sm }}>
                <Illustration setting="city" paletteName="dusk" style={{ height: heroHeight }} />
                <IconButton
                    icon="close"
                    label="Close"
                    onPress={navigation.goBack}
                    style={[styles.close, { top: insets.top + spacing.sm }]}
                />
                <Column gap="md" style={styles.content}>
                    <Column>
                        <Text
                            role="heading"
                            variant="display"
                            isCentered
                            isCompact
                            style={styles.title}
                        >
                            {wasPremiumOnOpen ? 'You have Premium' : 'Room for every campus'}
                        </Text>
                        <Text color="textSecondary" isCentered>
                            {wasPremiumOnOpen ? 'Thanks for supporting Quadnotes.' : reason}
                        </Text>
                    </Column>
                    <TierTable />
                    {wasPremiumOnOpen ? (
                        <Button title="Manage subscription" onPress={manageSubscription} />
                    ) : (
                        <PurchasePanel />
                    )}
                </Column>
            </ScrollView>
            <ImageScrim />
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.background },
    content: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
    title: { fontSize: 26, lineHeight: 32 },
    close: { position: 'absolute', right: spacing.lg },
}));
