import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { TAB_BAR_HEIGHT, useTabBarOffset } from '../components/TabContent';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createThemedStyles, useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';

const TAB_ICONS = {
    Journal: 'book',
    Compare: 'git-compare',
    Plan: 'calendar',
    Wishlist: 'bookmark',
    Settings: 'settings',
};

/** iOS has no accessibility trait for the tab role. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Content fades out behind the bar, so that no cut-off text shows beneath it. */
const FADE_LOCATIONS = [0, 0.75];

export function TabBar({ state, navigation }) {
    const styles = useStyles();
    const { colors, colorScheme } = useTheme();

    function selectTab(route) {
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(route.name);
    }

    return (
        <View style={[styles.container, { paddingBottom: useTabBarOffset() }]}>
            <LinearGradient
                colors={colors.backgroundFade}
                locations={FADE_LOCATIONS}
                style={StyleSheet.absoluteFill}
            />
            <View style={styles.frame}>
                <View role="tablist" style={styles.bar}>
                    <BlurView intensity={40} tint={colorScheme} style={StyleSheet.absoluteFill} />
                    <View style={styles.tint} />
                    {state.routes.map((route, index) => {
                        const isSelected = index === state.index;
                        const color = isSelected ? 'accentText' : 'textSecondary';
                        return (
                            <Touchable
                                key={route.key}
                                role={TAB_ROLE}
                                label={route.name}
                                aria-selected={isSelected}
                                onPress={() => selectTab(route)}
                                style={styles.tab}
                            >
                                <Icon
                                    name={`${TAB_ICONS[route.name]}${isSelected ? '' : '-outline'}`}
                                    size={23}
                                    color={color}
                                />
                                <Text
                                    variant="tabLabel"
                                    color={color}
                                    maxFontSizeMultiplier={1.1}
                                    numberOfLines={1}
                                >
                                    {route.name}
                                </Text>
                            </Touchable>
                        );
                    })}
                </View>
            </View>
        </View>
    );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
    container: {
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        paddingHorizontal: spacing.lg,
    },
    frame: {
        borderRadius: radius.sheet,
        boxShadow: shadows.floating,
    },
    bar: {
        height: TAB_BAR_HEIGHT,
        flexDirection: 'row',
        overflow: 'hidden',
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radius.sheet,
    },
    // Nearly opaque, so that labels stay legible on Android, which draws no blur here.
    tint: { position: 'absolute', inset: 0, backgroundColor: colors.tabBar },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
