import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { CollegeCover } from '../../components/CollegeCover';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { describeProgress, RatedProgress } from '../../components/RatedProgress';
import { SchoolHeading } from '../../components/SchoolHeading';
import { describeScore, ScoreTile } from '../../components/Tile';
import { Touchable } from '../../components/Touchable';
import { formatDate } from '../../lib/dates';
import { joinDetails } from '../../lib/format';
import { formatLocation } from '../../lib/schools';
import { getOverallScore, getRatedKeys } from '../../lib/scores';
import { radius, spacing } from '../../theme/tokens';

export const CollegeCard = memo(function CollegeCard({ college }) {
    const navigation = useNavigation();
    const score = getOverallScore(college.entries);
    const ratedKeys = getRatedKeys(college.entries);
    const detail = joinDetails(formatLocation(college), formatDate(college.visitDate));

    return (
        <Touchable
            label={[college.name, detail, describeScore(score), describeProgress(ratedKeys)].join(
                ', ',
            )}
            onPress={() => navigation.navigate('Visit', { collegeId: college.id })}
        >
            <Card isPadded={false}>
                <View style={styles.banner}>
                    <CollegeCover
                        college={college}
                        fileName={college.coverFileName}
                        style={StyleSheet.absoluteFill}
                    />
                    {college.photoCount > 0 && (
                        <Pill
                            variant="overlay"
                            icon="images"
                            text={college.photoCount}
                            isCompact
                            style={styles.photoCount}
                        />
                    )}
                </View>
                <Column gap="md" style={styles.body}>
                    <Row style={styles.heading}>
                        <SchoolHeading school={college} detail={detail} />
                        <ScoreTile score={score} borderColor="surface" style={styles.score} />
                    </Row>
                    <RatedProgress ratedKeys={ratedKeys} />
                </Column>
            </Card>
        </Touchable>
    );
});

const styles = StyleSheet.create({
    banner: {
        aspectRatio: 2.55,
        overflow: 'hidden',
        borderTopLeftRadius: radius.card,
        borderTopRightRadius: radius.card,
    },
    photoCount: { position: 'absolute', top: spacing.md, right: spacing.md },
    body: { padding: spacing.lg, paddingTop: spacing.md },
    heading: { alignItems: 'flex-start' },
    score: { marginTop: -44 },
});
