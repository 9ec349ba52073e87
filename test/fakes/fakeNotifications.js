/** An in-memory notification service. `promptAnswer` is what the student picks when asked. */
export function createFakeNotifications({
    clock,
    permission = 'undetermined',
    promptAnswer = 'granted',
}) {
    const reminders = new Map();
    const pressListeners = new Set();

    const notifications = {
        permission,
        promptAnswer,
        getPermission: async () => notifications.permission,
        async requestPermission() {
            if (notifications.permission === 'undetermined')
                notifications.permission = notifications.promptAnswer;
            return notifications.permission;
        },
        listScheduled: async () => [...reminders.values()].sort((a, b) => a.date - b.date),
        async scheduleReminder(reminder) {
            if (reminder.date <= clock.now())
                throw new Error(`date ${reminder.date.toISOString()} must be in the future`);
            reminders.set(reminder.id, reminder);
        },
        async cancelReminder(id) {
            reminders.delete(id);
        },
        addPressListener(listener) {
            pressListeners.add(listener);
            return () => pressListeners.delete(listener);
        },

        emitPress: () => pressListeners.forEach(listener => listener()),
    };
    return notifications;
}
