const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Notifee finds the icon by name at run time, so resource shrinking must be told to keep it. */
const KEEP_RULES = `<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/notification_icon" />
`;

/** Installs the Android notification icon; Notifee has no config plugin of its own. */
module.exports = function withNotificationIcon(config) {
    return withDangerousMod(config, [
        'android',
        async modConfig => {
            const { projectRoot, platformProjectRoot } = modConfig.modRequest;
            const resourceDirectory = path.join(platformProjectRoot, 'app/src/main/res');
            await fs.cp(
                path.join(projectRoot, 'assets/notification-icon.png'),
                path.join(resourceDirectory, 'drawable-xxxhdpi/notification_icon.png'),
            );
            await fs.mkdir(path.join(resourceDirectory, 'raw'), { recursive: true });
            await fs.writeFile(path.join(resourceDirectory, 'raw/quadnotes_keep.xml'), KEEP_RULES);
            return modConfig;
        },
    ]);
};
