import { version } from '../../../package.json';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { TabScrollView } from '../../components/TabContent';
import { TabScreen } from '../../components/TabScreen';
import { Text } from '../../components/Text';
import { useIsPremium, useSettings } from '../../hooks/queries';
import { useOverlay } from '../../hooks/useOverlay';
import { usePremiumActions } from '../../hooks/usePremium';
import { APPEARANCE_OPTIONS, useSettingsActions } from '../../hooks/useSettingsActions';
import { formatTime } from '../../lib/dates';
import { DataSection } from './DataSection';
import { PremiumBanner } from './PremiumBanner';

const REMINDER_ROWS = [
    { settingName: 'eveningReminderTime', title: 'Evening before', icon: 'moon-outline' },
    { settingName: 'morningReminderTime', title: 'Morning of', icon: 'sunny-outline' },
];

export function SettingsScreen({ navigation }) {
    const settings = useSettings();
    const isPremium = useIsPremium();
    const { showToast } = useOverlay();
    const { editAppearance, editReminderTime } = useSettingsActions();
    const { pendingOperation, restorePurchases, manageSubscription } = usePremiumActions(
        notice => notice && showToast(notice),
    );

    return (
        <TabScreen title="Settings">
            <TabScrollView>
                <PremiumBanner
                    isPremium={isPremium}
                    onPress={() => navigation.navigate('Paywall')}
                />

                <SectionLabel>Reminders</SectionLabel>
                <ListCard>
                    {REMINDER_ROWS.map(({ settingName, title, icon }) => (
                        <ListRow
                            key={settingName}
                            icon={icon}
                            title={title}
                            value={formatTime(settings[settingName])}
                            onPress={() => editReminderTime(settingName, title)}
                        />
                    ))}
                </ListCard>

                <SectionLabel>Your data</SectionLabel>
                <DataSection isPremium={isPremium} />

                <SectionLabel>App</SectionLabel>
                <ListCard>
                    <ListRow
                        icon="contrast-outline"
                        title="Appearance"
                        value={
                            APPEARANCE_OPTIONS.find(({ value }) => value === settings.appearance)
                                .label
                        }
                        onPress={editAppearance}
                    />
                    <ListRow
                        icon="lock-closed-outline"
                        title="Privacy"
                        onPress={() => navigation.navigate('Privacy')}
                    />
                </ListCard>

                <SectionLabel>Subscription</SectionLabel>
                <ListCard>
                    <ListRow
                        icon="card-outline"
                        title="Manage subscription"
                        onPress={manageSubscription}
                    />
                    <ListRow
                        icon="refresh-outline"
                        title="Restore purchases"
                        value={pendingOperation && 'Checking…'}
                        onPress={restorePurchases}
                    />
                </ListCard>

                <Text variant="caption" color="textSecondary" isCentered>
                    Quadnotes {version}
                </Text>
            </TabScrollView>
        </TabScreen>
    );
}
