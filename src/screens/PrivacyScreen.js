import { StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { Column, Row } from '../components/Layout';
import { SectionLabel } from '../components/SectionLabel';
import { StackScreen } from '../components/StackScreen';
import { Text } from '../components/Text';
import { IconTile } from '../components/Tile';
import { PRIVACY_POLICY_URL } from '../config';
import { useOpenUrl } from '../hooks/useOpenUrl';
import { spacing } from '../theme/tokens';

const SECTIONS = {
    'What leaves your phone': [
        {
            icon: 'search-outline',
            title: 'School searches',
            text: 'The text you search for, or the school whose facts you refresh, goes to the U.S. Department of Education’s College Scorecard.',
        },
        {
            icon: 'card-outline',
            title: 'Store billing',
            text: 'The App Store or Google Play handles Premium. Quadnotes never sees your payment details.',
        },
        {
            icon: 'share-outline',
            title: 'What you share',
            text: 'Backups, PDFs and calendar events go only where you send them. Photos are saved without their location.',
        },
    ],
    'Keeping it safe': [
        {
            icon: 'cloud-outline',
            title: 'Phone backups',
            text: 'On iPhone, an iCloud device backup includes your journal. On Android, Google’s cloud backup does not.',
        },
        {
            icon: 'trash-outline',
            title: 'Uninstalling',
            text: 'Uninstalling Quadnotes deletes your journal. Use Export My Data first to keep a copy.',
        },
    ],
};

export function PrivacyScreen({ navigation }) {
    const openUrl = useOpenUrl();
    return (
        <StackScreen title="Privacy">
            <EmptyState
                icon="lock-closed-outline"
                title="Your journal stays on your phone"
                message="No account, no server, no ads, no tracking and no analytics."
            />
            {Object.entries(SECTIONS).map(([heading, statements]) => (
                <Column key={heading} gap="md">
                    <SectionLabel>{heading}</SectionLabel>
                    <Card style={styles.card}>
                        {statements.map(({ icon, title, text }) => (
                            <Row key={title} accessible gap="md" style={styles.statement}>
                                <IconTile icon={icon} />
                                <Column isFlexible>
                                    <Text variant="bodyStrong">{title}</Text>
                                    <Text color="textSecondary">{text}</Text>
                                </Column>
                            </Row>
                        ))}
                    </Card>
                </Column>
            ))}
            {PRIVACY_POLICY_URL && (
                <Button
                    variant="link"
                    icon="open-outline"
                    title="Read the full privacy policy"
                    onPress={() => openUrl(PRIVACY_POLICY_URL)}
                />
            )}
            <Button title="Done" onPress={navigation.goBack} />
        </StackScreen>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.lg },
    statement: { alignItems: 'flex-start' },
});
