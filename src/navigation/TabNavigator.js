import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useAppLifecycle } from '../hooks/useAppLifecycle';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { JournalScreen } from '../screens/journal/JournalScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { WishlistScreen } from '../screens/wishlist/WishlistScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
    // This route is the root of the stack, so it is mounted for as long as the app runs.
    useAppLifecycle();

    return (
        <Tabs.Navigator
            screenOptions={{ headerShown: false }}
            tabBar={props => <TabBar {...props} />}
        >
            <Tabs.Screen name="Journal" component={JournalScreen} />
            <Tabs.Screen name="Compare" component={CompareScreen} />
            <Tabs.Screen name="Plan" component={PlanScreen} />
            <Tabs.Screen name="Wishlist" component={WishlistScreen} />
            <Tabs.Screen name="Settings" component={SettingsScreen} />
        </Tabs.Navigator>
    );
}
