import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { CollegeCover } from '../../components/CollegeCover';
import { FactTiles } from '../../components/FactTiles';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { ScoreTile } from '../../components/Tile';
import { formatDate } from '../../lib/dates';
import { formatLocationAndSetting, getFacts } from '../../lib/schools';
import { spacing } from '../../theme/tokens';
import { PhotoStrip } from './PhotoStrip';
import { SaveStatus } from './SaveStatus';
import { useLiveScore } from './useLiveScore';

const HERO_HEIGHT = 168;

function LiveScoreTile({ autosave }) {
    return (
        <ScoreTile
            score={useLiveScore(autosave)}
            isLarge
            borderColor="background"
            style={styles.score}
        />
    );
}

export function VisitHeader({
    college,
    coverFileName,
    autosave,
    photoProps,
    onEditDate,
    onFindFacts,
}) {
    const insets = useSafeAreaInsets();
    return (
        <>
            <CollegeCover
                college={college}
                fileName={coverFileName}
                style={{ height: insets.top + HERO_HEIGHT }}
            />
            <Column gap="sm" style={styles.details}>
                <Row style={styles.heading}>
                    <Column isFlexible>
                        <Text role="heading" variant="title" isCompact numberOfLines={4}>
                            {college.name}
                        </Text>
                        <Text variant="caption" color="textSecondary">
                            {formatLocationAndSetting(college)}
                        </Text>
                    </Column>
                    <LiveScoreTile autosave={autosave} />
                </Row>
                <Row isWrapping style={styles.dateRow}>
                    <Chip
                        title={`Visited ${formatDate(college.visitDate)}`}
                        leading={<Icon name="calendar-outline" size={16} color="accentText" />}
                        trailing={<Icon name="chevron-down" size={15} color="textSecondary" />}
                        onPress={onEditDate}
                    />
                    <SaveStatus autosave={autosave} />
                </Row>
                <FactTiles facts={getFacts(college)} />
                {college.scorecardId === null && (
                    <Button
                        variant="link"
                        icon="search-outline"
                        title="Find school facts"
                        label="Find school facts online"
                        onPress={onFindFacts}
                    />
                )}
                <PhotoStrip promptKey={null} {...photoProps} />
            </Column>
        </>
    );
}

const styles = StyleSheet.create({
    details: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
    heading: { alignItems: 'flex-start' },
    score: { marginTop: -50 },
    dateRow: { justifyContent: 'space-between' },
});
