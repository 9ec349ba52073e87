import { Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme/tokens';

/** The base of every control: a role, a label, a 44 pt target and a pressed state. */
export function Touchable({ role = 'button', label, onPress, style, ...props }) {
    return (
        <Pressable
            role={role}
            aria-label={label}
            onPress={() => onPress()}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
    pressed: { opacity: 0.65 },
});
