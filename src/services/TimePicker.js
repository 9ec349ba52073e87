import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/**
 * Both sides use GMT. After travel, the native picker follows the phone's new time zone while
 * Hermes keeps the zone of its launch, so local times would be shifted by the difference.
 */
function getPickerProps(time, onSelect) {
    return {
        mode: 'time',
        timeZoneName: 'GMT',
        value: new Date(`2000-01-01T${time}:00Z`),
        onValueChange: (event, date) => onSelect(date.toISOString().slice(11, 16)),
    };
}

function IosTimePicker({ value, colorScheme, onChange }) {
    return (
        <DateTimePicker
            {...getPickerProps(value, onChange)}
            display="spinner"
            themeVariant={colorScheme}
        />
    );
}

function AndroidTimePicker({ value, onConfirm, onCancel }) {
    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({ ...getPickerProps(value, onConfirm), onDismiss: onCancel }),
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
