import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { TERMS_URL } from '../../config';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import {
    STORE_UNAVAILABLE_NOTICE,
    usePremiumActions,
    useProductsQuery,
} from '../../hooks/usePremium';
import { formatPeriod } from '../../lib/products';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { ProductOption } from './ProductOption';

function ProductsPlaceholder({ query }) {
    const { colors } = useTheme();
    if (query.isError && !query.isFetching)
        return (
            <Notice
                {...STORE_UNAVAILABLE_NOTICE}
                action={{ label: 'Retry', onPress: query.refetch }}
            />
        );
    return (
        <Card>
            <Row gap="md" style={styles.loading}>
                <ActivityIndicator aria-hidden color={colors.rating} />
                <Text color="textSecondary">Loading prices…</Text>
            </Row>
        </Card>
    );
}

function LegalLink({ title, onPress }) {
    return (
        <Touchable role="link" label={title} onPress={onPress} style={styles.link}>
            <Text variant="caption" color="textSecondary" style={styles.linkText}>
                {title}
            </Text>
        </Touchable>
    );
}

export function PurchasePanel() {
    const navigation = useNavigation();
    const openUrl = useOpenUrl();
    const query = useProductsQuery();
    const [selectedId, setSelectedId] = useState(null);
    const [notice, setNotice] = useState();
    const { pendingOperation, purchase, restorePurchases } = usePremiumActions(setNotice);
    const product = query.data?.find(({ id }) => id === selectedId) ?? query.data?.[0];
    const isPurchasing = pendingOperation === 'purchase';

    return (
        <>
            {product ? (
                <Row role="radiogroup" aria-label="Subscription" isWrapping>
                    {query.data.map(option => (
                        <ProductOption
                            key={option.id}
                            product={option}
                            isSelected={option === product}
                            isDisabled={isPurchasing}
                            onPress={() => setSelectedId(option.id)}
                        />
                    ))}
                </Row>
            ) : (
                <ProductsPlaceholder query={query} />
            )}
            {notice && !pendingOperation && <Notice {...notice} />}
            <Column>
                <Button
                    title={isPurchasing ? 'Purchasing…' : 'Subscribe'}
                    isBusy={isPurchasing}
                    isDisabled={!product}
                    onPress={() => purchase(product.id)}
                />
                <Text variant="footnote" color="textSecondary" isCentered style={styles.terms}>
                    Quadnotes Premium renews automatically
                    {product && ` at ${product.displayPrice} every ${formatPeriod(product)}`} until
                    you cancel in your store account, at least 24 hours before it renews. The app
                    works without it, and your journal stays yours either way.
                </Text>
                <Row isWrapping gap="md" style={styles.links}>
                    <Button
                        variant="link"
                        title="Restore purchases"
                        isBusy={pendingOperation === 'restore'}
                        onPress={restorePurchases}
                    />
                    <LegalLink title="Privacy" onPress={() => navigation.navigate('Privacy')} />
                    <LegalLink title="Terms" onPress={() => openUrl(TERMS_URL)} />
                </Row>
            </Column>
        </>
    );
}

const styles = StyleSheet.create({
    loading: { justifyContent: 'center', minHeight: 36 },
    terms: { marginTop: spacing.md },
    links: { justifyContent: 'center', rowGap: 0 },
    link: { alignItems: 'center', justifyContent: 'center' },
    linkText: { textDecorationLine: 'underline' },
});
