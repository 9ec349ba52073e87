import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { toLocalDateTime, toTimeString } from '../lib/dates';

/** Any date without a daylight saving change, so that every time of day exists on it. */
const REFERENCE_DATE = '2000-01-01';

function IosTimePicker({ value, colorScheme, onChange }) {
    return (
        <DateTimePicker
            mode="time"
            display="spinner"
            themeVariant={colorScheme}
            value={toLocalDateTime(REFERENCE_DATE, value)}
            onValueChange={(event, date) => onChange(toTimeString(date))}
        />
    );
}

function AndroidTimePicker({ value, onConfirm, onCancel }) {
    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            mode: 'time',
            value: toLocalDateTime(REFERENCE_DATE, value),
            onValueChange: (event, date) => onConfirm(toTimeString(date)),
            onDismiss: onCancel,
        }),
    );
    useEffect(() => {
        openDialog();
    }, []);
    return null;
}

/**
 * The platform's time control; times are `HH:mm`. iOS draws an inline wheel that calls onChange.
 * Android opens its own dialog, which calls onConfirm or onCancel.
 */
export const TimePicker = Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;
