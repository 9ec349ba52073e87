import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TimePicker } from '../TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: () => null,
    DateTimePickerAndroid: { open: jest.fn() },
}));

function renderPicker(props) {
    render(<TimePicker value="19:00" {...props} />);
    return Platform.OS === 'android'
        ? DateTimePickerAndroid.open.mock.lastCall[0]
        : screen.UNSAFE_getByType(DateTimePicker).props;
}

test('opens at the given time, in a zone that travel cannot change', () => {
    const { timeZoneName, value } = renderPicker();

    expect([timeZoneName, value.getUTCHours(), value.getUTCMinutes()]).toEqual(['GMT', 19, 0]);
});

test('reports the chosen time as HH:mm', () => {
    const listener = jest.fn();
    const { onValueChange } = renderPicker({
        [Platform.OS === 'android' ? 'onConfirm' : 'onChange']: listener,
    });

    onValueChange({}, new Date('2000-01-01T07:05Z'));

    expect(listener).toHaveBeenCalledWith('07:05');
});
