import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { useTheme } from '../theme/ThemeProvider';

/** A decorative Ionicon; `color` is a key of the theme's colors. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text' }) {
    return <Ionicons name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
});
