import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useReminderPermissionQuery } from '../../hooks/queries';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { radius } from '../../theme/tokens';

export function ReminderBanner({ onPress }) {
    const styles = useStyles();
    const { data: permission = 'granted' } = useReminderPermissionQuery();
    if (permission === 'granted') return null;

    return (
        <ListRow
            title="Reminders are off — enable in Settings"
            leading={<Icon name="notifications-off-outline" size={22} color="accentText" />}
            onPress={onPress}
            style={styles.banner}
        />
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    banner: { borderRadius: radius.card, backgroundColor: colors.accentTint },
}));
