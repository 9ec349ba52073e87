import { useEffect, useEffectEvent } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { Chip } from '../components/Chip';
import { PickerField, TextField } from '../components/FormField';
import { Icon } from '../components/Icon';
import { NoteLengthCounter } from '../components/NoteLengthCounter';
import { StackScreen } from '../components/StackScreen';
import { useWishlistQuery } from '../hooks/queries';
import { useForm } from '../hooks/useForm';
import { useOverlay } from '../hooks/useOverlay';
import { useSavePlan } from '../hooks/usePlanActions';
import { formatLongDate, formatTime } from '../lib/dates';
import { MAX_NOTE_LENGTH } from '../lib/prompts';
import { pickSchool } from '../lib/schools';
import { spacing } from '../theme/tokens';

const SUGGESTED_START_TIME = '10:00';

function getInitialValues({ plan, school = null, date = null }) {
    if (!plan) return { school, date, startTime: null, note: '' };
    return {
        school: pickSchool(plan),
        date: plan.date,
        startTime: plan.startTime,
        note: plan.note,
    };
}

function WishlistChips({ onSelect }) {
    const { data: items = [] } = useWishlistQuery();
    return (
        <FlatList
            horizontal
            data={items}
            renderItem={({ item }) => (
                <Chip
                    title={item.name}
                    label={`${item.name}, from your wishlist`}
                    leading={<Icon name="bookmark" size={14} color="accentText" />}
                    onPress={() => onSelect(pickSchool(item))}
                />
            )}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.chipList}
            contentContainerStyle={styles.chips}
        />
    );
}

/** Route params: a `plan` to edit, or an initial `school` and `date`. Search returns `school`. */
export function PlanFormScreen({ navigation, route: { params } }) {
    const { pickDate, pickTime } = useOverlay();
    const { values, errors, setValue, submitForm } = useForm(
        getInitialValues(params),
        useSavePlan(params.plan?.id),
    );
    const applySchool = useEffectEvent(school => setValue('school', school));

    useEffect(() => {
        if (params.school) applySchool(params.school);
    }, [params.school]);

    async function editDate() {
        const date = await pickDate({ title: 'Visit date', value: values.date });
        if (date) setValue('date', date);
    }

    async function editStartTime() {
        const time = await pickTime({
            title: 'Start time',
            value: values.startTime ?? SUGGESTED_START_TIME,
        });
        if (time) setValue('startTime', time);
    }

    return (
        <StackScreen title={params.plan ? 'Edit plan' : 'Plan a visit'}>
            <PickerField
                label="School"
                icon="school-outline"
                value={values.school?.name}
                placeholder="Search or add a school"
                error={errors.school}
                onPress={() => navigation.navigate('SchoolSearch', { purpose: 'plan' })}
                onClear={() => setValue('school', null)}
            >
                {!values.school && (
                    <WishlistChips onSelect={school => setValue('school', school)} />
                )}
            </PickerField>
            <PickerField
                label="Date"
                icon="calendar-outline"
                value={values.date && formatLongDate(values.date)}
                placeholder="Choose a date"
                error={errors.date}
                onPress={editDate}
            />
            <PickerField
                label="Start time"
                icon="time-outline"
                isOptional
                value={values.startTime && formatTime(values.startTime)}
                placeholder="Add a time"
                onPress={editStartTime}
                onClear={() => setValue('startTime', null)}
            />
            <TextField
                label="Note"
                isOptional
                placeholder="Where to park, who to meet, what to ask"
                multiline
                maxLength={MAX_NOTE_LENGTH}
                value={values.note}
                error={errors.note}
                onChangeText={text => setValue('note', text)}
                style={styles.note}
            >
                <NoteLengthCounter length={values.note.length} />
            </TextField>
            <Button title="Save" onPress={submitForm} />
        </StackScreen>
    );
}

const styles = StyleSheet.create({
    chipList: { marginHorizontal: -spacing.lg },
    chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
    note: { minHeight: 96 },
});
