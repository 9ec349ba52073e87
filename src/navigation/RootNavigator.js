import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { EditCollegeScreen } from '../screens/EditCollegeScreen';
import { ManualSchoolScreen } from '../screens/ManualSchoolScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { PdfExportScreen } from '../screens/PdfExportScreen';
import { PhotoViewerScreen } from '../screens/photoViewer/PhotoViewerScreen';
import { PlanFormScreen } from '../screens/PlanFormScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { SchoolSearchScreen } from '../screens/schoolSearch/SchoolSearchScreen';
import { VisitScreen } from '../screens/visit/VisitScreen';
import { useTheme } from '../theme/ThemeProvider';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

// Every screen is a card: a native modal would cover the root's sheets and toasts.
export function RootNavigator() {
    const { colors, colorScheme } = useTheme();
    const navigationTheme = {
        ...DefaultTheme,
        dark: colorScheme === 'dark',
        colors: { ...DefaultTheme.colors, background: colors.background },
    };

    return (
        <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Tabs" component={TabNavigator} />
                <Stack.Screen name="SchoolSearch" component={SchoolSearchScreen} />
                <Stack.Screen name="ManualSchool" component={ManualSchoolScreen} />
                <Stack.Screen name="Visit" component={VisitScreen} />
                <Stack.Screen name="EditCollege" component={EditCollegeScreen} />
                <Stack.Screen
                    name="PhotoViewer"
                    component={PhotoViewerScreen}
                    options={{ animation: 'fade', gestureEnabled: false }}
                />
                <Stack.Screen name="PlanForm" component={PlanFormScreen} />
                <Stack.Screen
                    name="Paywall"
                    component={PaywallScreen}
                    options={{ animation: 'slide_from_bottom' }}
                />
                <Stack.Screen name="PdfExport" component={PdfExportScreen} />
                <Stack.Screen name="Privacy" component={PrivacyScreen} />
            </Stack.Navigator>
        </NavigationContainer>
    );
}
