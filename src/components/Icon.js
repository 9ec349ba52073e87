import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../theme/ThemeProvider';

/** A decorative Ionicon; `color` is a key of the theme's colors. */
export function Icon({ name, size = 20, color = 'text' }) {
    return <Ionicons name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
}
