import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { SchoolHeading } from '../../components/SchoolHeading';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { formatDate, formatLongDate, formatRelativeDate, formatTime } from '../../lib/dates';
import { joinDetails } from '../../lib/format';
import { canStartJournal, getPlanStatus } from '../../lib/plans';
import { formatLocation } from '../../lib/schools';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';

function DateTile({ date, isUpcoming }) {
    const { colors } = useTheme();
    const textProps = {
        color: isUpcoming ? 'accentText' : 'textSecondary',
        allowFontScaling: false,
    };
    return (
        <Tile
            accessible
            role="img"
            aria-label={formatLongDate(date)}
            size={52}
            backgroundColor={isUpcoming ? colors.accentTint : colors.surfaceMuted}
        >
            <Text variant="tabLabel" {...textProps}>
                {formatDate(date, 'MMM').toUpperCase()}
            </Text>
            <Text variant="title" {...textProps} style={styles.day}>
                {formatDate(date, 'd')}
            </Text>
        </Tile>
    );
}

export function PlanCard({ plan, today, actions }) {
    const status = getPlanStatus(plan, today);
    const detail = joinDetails(
        formatRelativeDate(plan.date, today),
        plan.startTime && formatTime(plan.startTime),
        formatLocation(plan),
    );

    return (
        <Card>
            <Row gap="md">
                <DateTile date={plan.date} isUpcoming={status === 'upcoming'} />
                <SchoolHeading school={plan} detail={detail} />
                <IconButton
                    variant="plain"
                    icon="ellipsis-horizontal"
                    label={`More options for ${plan.name}`}
                    onPress={() => actions.openMenu(plan)}
                    style={styles.menu}
                />
            </Row>
            {plan.note.trim() !== '' && (
                <Text color="textSecondary" numberOfLines={4}>
                    {plan.note.trim()}
                </Text>
            )}
            {canStartJournal(plan, today) && (
                <Button
                    variant={plan.date === today ? 'primary' : 'tinted'}
                    icon="create-outline"
                    title="Start journal"
                    label={`Start journal for ${plan.name}`}
                    onPress={() => actions.startJournal(plan)}
                />
            )}
            {status === 'journaled' && (
                <Button
                    variant="tinted"
                    icon="book-outline"
                    title="Open journal"
                    label={`Open journal for ${plan.name}`}
                    onPress={() => actions.openJournal(plan)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    day: { lineHeight: 25 },
    menu: { marginHorizontal: -spacing.sm },
});
