import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FactTiles } from '../../components/FactTiles';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { SchoolHeading } from '../../components/SchoolHeading';
import { Monogram } from '../../components/Tile';
import { formatDate } from '../../lib/dates';
import { getFacts } from '../../lib/schools';
import { spacing } from '../../theme/tokens';

export function WishlistCard({ item, plannedDate, onPlanVisit, onStartJournal, onRemove }) {
    const facts = getFacts(item).filter(fact => fact.key !== 'tuitionInState');
    return (
        <Card>
            <Row gap="md">
                <Monogram name={item.name} />
                <SchoolHeading school={item}>
                    {plannedDate && (
                        <Pill
                            variant="accent"
                            icon="calendar"
                            text={`Planned for ${formatDate(plannedDate, 'MMM d')}`}
                            style={styles.planned}
                        />
                    )}
                </SchoolHeading>
                <IconButton
                    variant="plain"
                    icon="trash-outline"
                    size={20}
                    label={`Remove ${item.name}`}
                    onPress={onRemove}
                    style={styles.remove}
                />
            </Row>
            <FactTiles facts={facts} isInset />
            <Row isWrapping>
                <Button
                    variant="tinted"
                    icon="calendar-outline"
                    title="Plan Visit"
                    label={`Plan Visit to ${item.name}`}
                    onPress={onPlanVisit}
                    style={styles.action}
                />
                <Button
                    variant="tinted"
                    icon="create-outline"
                    title="Start Journal"
                    label={`Start Journal for ${item.name}`}
                    onPress={onStartJournal}
                    style={styles.action}
                />
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    planned: { alignSelf: 'flex-start', marginTop: 2 },
    remove: { marginHorizontal: -spacing.sm },
    action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
