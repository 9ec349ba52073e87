import { updateReminderTime, updateSettings } from '../actions/settings';
import { useSettings } from './queries';
import { useAction } from './useAction';
import { useOverlay } from './useOverlay';
import { useTask } from './useTask';

export const APPEARANCE_OPTIONS = [
    { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
    { value: 'light', label: 'Light', icon: 'sunny-outline' },
    { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

export function useSettingsActions() {
    const settings = useSettings();
    const runAction = useAction();
    const runTask = useTask();
    const { chooseOption, pickTime, showToast } = useOverlay();

    return {
        editAppearance: () =>
            runTask('Couldn’t save the appearance', async () => {
                const appearance = await chooseOption({
                    title: 'Appearance',
                    options: APPEARANCE_OPTIONS,
                    selectedValue: settings.appearance,
                });
                if (appearance) await runAction(updateSettings, { appearance });
            }),

        editReminderTime: (settingName, title) =>
            runTask('Couldn’t save the time', async () => {
                const time = await pickTime({ title, value: settings[settingName] });
                if (time && !(await runAction(updateReminderTime, settingName, time))) {
                    showToast({
                        tone: 'error',
                        title: 'Time saved, but reminders aren’t updated',
                        message: 'Quadnotes will try again the next time you open it.',
                    });
                }
            }),
    };
}
