import countBy from 'lodash/countBy';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { MonthCalendar } from '../../components/MonthCalendar';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { SectionLabel } from '../../components/SectionLabel';
import { TabList, TabScrollView } from '../../components/TabContent';
import { AddAction, TabScreen } from '../../components/TabScreen';
import { usePlansQuery } from '../../hooks/queries';
import { useAddFlow } from '../../hooks/useAddFlow';
import { usePlanActions } from '../../hooks/usePlanActions';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../lib/dates';
import { partitionPlans } from '../../lib/plans';
import { spacing } from '../../theme/tokens';
import { PlanCard } from './PlanCard';
import { ReminderBanner } from './ReminderBanner';

function buildSection(title, plans) {
    return plans.length > 0 ? [{ id: title, sectionTitle: title }, ...plans] : [];
}

function PlanList({ plans, onAddPlan }) {
    const today = useToday();
    const actions = usePlanActions();
    const [selectedDate, setSelectedDate] = useState(null);
    const { upcomingPlans, pastPlans } = partitionPlans(plans, today);
    const items = selectedDate
        ? plans.filter(plan => plan.date === selectedDate)
        : [...buildSection('Upcoming', upcomingPlans), ...buildSection('Past', pastPlans)];

    const header = (
        <Column gap="md" style={styles.header}>
            {upcomingPlans.length > 0 && <ReminderBanner onPress={actions.enableReminders} />}
            <Card isPadded={false} style={styles.calendar}>
                <MonthCalendar
                    today={today}
                    selectedDate={selectedDate}
                    visitCounts={countBy(plans, 'date')}
                    onSelect={date => setSelectedDate(date === selectedDate ? null : date)}
                />
            </Card>
            {selectedDate && (
                <Row isWrapping style={styles.dayHeading}>
                    <SectionLabel>{formatDate(selectedDate, 'EEEE, MMMM d')}</SectionLabel>
                    <Button variant="link" title="Show all" onPress={() => setSelectedDate(null)} />
                </Row>
            )}
        </Column>
    );

    const canPlan = !selectedDate || selectedDate >= today;
    const emptyState = (
        <EmptyState
            icon="calendar-outline"
            title={selectedDate ? 'Nothing on this day' : 'No visits planned'}
            message={
                canPlan
                    ? 'Get a reminder the evening before and the morning of each tour.'
                    : 'Pick today or a later day to plan a visit.'
            }
            action={
                canPlan && {
                    title: 'Plan a visit',
                    icon: 'add',
                    onPress: () => onAddPlan({ date: selectedDate }),
                }
            }
        />
    );

    return (
        <TabList
            data={items}
            getItemType={item => (item.sectionTitle ? 'section' : 'plan')}
            renderItem={({ item }) =>
                item.sectionTitle ? (
                    <SectionLabel>{item.sectionTitle}</SectionLabel>
                ) : (
                    <PlanCard plan={item} today={today} actions={actions} />
                )
            }
            ListHeaderComponent={header}
            ListEmptyComponent={emptyState}
        />
    );
}

export function PlanScreen() {
    const query = usePlansQuery();
    const { addPlan } = useAddFlow();

    return (
        <TabScreen
            title="Plan"
            action={
                <AddAction
                    label="Add Plan"
                    limitName="plans"
                    count={query.data?.length}
                    onPress={addPlan}
                />
            }
        >
            {query.isSuccess ? (
                <PlanList plans={query.data} onAddPlan={addPlan} />
            ) : (
                <TabScrollView>
                    <QueryPlaceholder query={query} />
                </TabScrollView>
            )}
        </TabScreen>
    );
}

const styles = StyleSheet.create({
    header: { marginBottom: spacing.md },
    calendar: { padding: spacing.sm },
    dayHeading: { justifyContent: 'space-between', marginVertical: -spacing.sm },
});
