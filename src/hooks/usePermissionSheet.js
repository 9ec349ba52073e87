import { useCallback } from 'react';

import { useOverlay } from './useOverlay';
import { useServices } from './useServices';

const EXPLANATIONS = {
    camera: {
        icon: 'camera-outline',
        title: 'Camera access is off',
        message:
            'Allow the camera in Settings to take photos on your tour. They stay on your phone.',
    },
    library: {
        icon: 'images-outline',
        title: 'Photo access is off',
        message: 'Allow photos in Settings to add the ones you choose. They stay on your phone.',
    },
    calendar: {
        icon: 'calendar-outline',
        title: 'Calendar access is off',
        message: 'Allow calendars in Settings to add this visit to yours.',
    },
};

/** Returns explainPermission(name) for a denied 'camera', 'library' or 'calendar' permission. */
export function usePermissionSheet() {
    const { system } = useServices();
    const { confirm } = useOverlay();

    return useCallback(
        async name => {
            const sheet = {
                ...EXPLANATIONS[name],
                confirmLabel: 'Open Settings',
                cancelLabel: 'Not now',
            };
            if (await confirm(sheet)) await system.openSettings();
        },
        [system, confirm],
    );
}
