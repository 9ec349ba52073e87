import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { Button } from '../Button';
import { Column } from '../Layout';
import { CheckRow, ListRow } from '../ListRow';
import { MonthCalendar } from '../MonthCalendar';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

function CancelButton({ title = 'Cancel', onPress }) {
    return <Button variant="neutral" title={title} onPress={onPress} />;
}

export function ConfirmContent({ details, confirmLabel, cancelLabel, isDestructive, onClose }) {
    return (
        <>
            {details}
            <Button
                variant={isDestructive ? 'destructive' : 'primary'}
                title={confirmLabel}
                onPress={() => onClose(true)}
            />
            <CancelButton title={cancelLabel} onPress={onClose} />
        </>
    );
}

/** With selectedValue the options are radio buttons; without it they are menu items. */
export function OptionsContent({ options, selectedValue, onClose }) {
    return (
        <>
            <View>
                {options.map(({ value, label, icon, isDestructive }) => {
                    const rowProps = {
                        title: label,
                        icon,
                        isDestructive,
                        style: styles.option,
                        onPress: () => onClose(value),
                    };
                    return selectedValue ? (
                        <CheckRow
                            key={value}
                            role="radio"
                            isChecked={value === selectedValue}
                            {...rowProps}
                        />
                    ) : (
                        <ListRow key={value} accessory={null} {...rowProps} />
                    );
                })}
            </View>
            <CancelButton onPress={onClose} />
        </>
    );
}

export function DateContent({ value, onClose }) {
    return (
        <>
            <MonthCalendar today={useToday()} selectedDate={value} onSelect={onClose} />
            <CancelButton onPress={onClose} />
        </>
    );
}

export function TimeContent({ value, onClose }) {
    const { TimePicker } = useServices();
    const { colorScheme } = useTheme();
    const [time, setTime] = useState(value);
    return (
        <>
            <View style={styles.timePicker}>
                <TimePicker
                    value={time}
                    colorScheme={colorScheme}
                    onChange={setTime}
                    onConfirm={onClose}
                    onCancel={() => onClose()}
                />
            </View>
            <Button title="Set time" onPress={() => onClose(time)} />
            <CancelButton onPress={onClose} />
        </>
    );
}

export function ProgressContent({ progressStore, onCancel }) {
    const percent = useStore(progressStore, state => state.percent);
    return (
        <>
            <Column gap="sm" style={styles.progress}>
                <ProgressBar
                    accessible
                    role="progressbar"
                    aria-label="Progress"
                    aria-valuenow={percent}
                    aria-valuemin={0}
                    aria-valuemax={100}
                    fraction={percent / 100}
                />
                <Text variant="captionStrong" color="textSecondary" isCentered>
                    {percent}%
                </Text>
            </Column>
            <CancelButton onPress={onCancel} />
        </>
    );
}

const styles = StyleSheet.create({
    option: { paddingHorizontal: spacing.sm },
    timePicker: { alignItems: 'center' },
    progress: { padding: spacing.sm },
});
