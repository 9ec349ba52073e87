import { useState } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { formatDate, formatLongDate } from '../lib/dates';
import { formatCount } from '../lib/format';
import { getMonthStart, getMonthWeeks } from '../lib/monthGrid';
import { createThemedStyles } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { AccentGradient } from './AccentGradient';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];

function DayCell({ date, today, isSelected, visitCount, onSelect }) {
    const styles = useStyles();
    const isToday = date === today;
    const label = [
        formatLongDate(date),
        isToday && 'today',
        visitCount && formatCount(visitCount, 'visit'),
        isSelected && 'selected',
    ];

    return (
        <Touchable
            label={label.filter(Boolean).join(', ')}
            onPress={() => onSelect(date)}
            style={styles.cell}
        >
            <View style={styles.day}>
                {isToday && <AccentGradient borderRadius={radius.round} />}
                {isSelected && (
                    <View style={[styles.selection, !isToday && styles.selectionFill]} />
                )}
                <Text
                    variant={isToday || isSelected ? 'bodyStrong' : 'body'}
                    color={isToday ? 'onAccent' : 'text'}
                    isCompact
                >
                    {formatDate(date, 'd')}
                </Text>
                {visitCount > 0 && (
                    <View
                        style={[
                            styles.dot,
                            date < today && styles.pastDot,
                            isToday && styles.todayDot,
                        ]}
                    />
                )}
            </View>
        </Touchable>
    );
}

/** The month grid of Plan and of every date field. visitCounts maps dates to their dot's count. */
export function MonthCalendar({ today, selectedDate, visitCounts = {}, onSelect }) {
    const styles = useStyles();
    const [monthStart, setMonthStart] = useState(() => getMonthStart(selectedDate ?? today));
    const monthTitle = formatDate(monthStart, 'MMMM yyyy');
    useAnnouncement(monthTitle);

    return (
        <View>
            <Row gap="xs">
                <Text
                    role="heading"

                    variant="heading"
                    isCompact
                    style={styles.title}
                >
                    {monthTitle}
                </Text>
                <IconButton
                    variant="plain"
                    icon="chevron-back"
                    label="Previous month"
                    onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
                />
                <IconButton
                    variant="plain"
                    icon="chevron-forward"
                    label="Next month"
                    onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
                />
            </Row>
            <View aria-hidden style={styles.week}>
                {WEEKDAY_INITIALS.map((initial, index) => (
                    <Text
                        key={index}
                        variant="caption"
                        color="textSecondary"
                        isCentered
                        isCompact
                        style={styles.cell}
                    >
                        {initial}
                    </Text>
                ))}
            </View>
            {getMonthWeeks(monthStart).map((week, weekIndex) => (
                <View key={weekIndex} style={styles.week}>
                    {week.map((date, index) =>
                        date ? (
                            <DayCell
                                key={date}
                                date={date}
                                today={today}
                                isSelected={date === selectedDate}
                                visitCount={visitCounts[date]}
                                onSelect={onSelect}
                            />
                        ) : (
                            <View key={index} style={styles.cell} />
                        ),
                    )}
                </View>
            ))}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    title: { flex: 1, marginLeft: spacing.sm },
    week: { flexDirection: 'row' },
    cell: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'center' },
    day: { width: 38, height: 38, alignItems: 'center', justifyContent: 'center' },
    selection: {
        position: 'absolute',
        inset: 0,
        borderWidth: 2,
        borderColor: colors.rating,
        borderRadius: radius.round,
    },
    selectionFill: { backgroundColor: colors.accentTint },
    dot: {
        position: 'absolute',
        bottom: 4,
        width: 5,
        height: 5,
        borderRadius: radius.round,
        backgroundColor: colors.rating,
    },
    pastDot: { backgroundColor: colors.iconInactive },
    todayDot: { backgroundColor: colors.onAccent },
}));
