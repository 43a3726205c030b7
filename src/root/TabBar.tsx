import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '../components/common';
import { createThemedStyles } from '../styles';

// iOS has no trait for the tab role, so VoiceOver would read a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS: Record<string, { label: string; icon: IconName; selectedIcon: IconName }> = {
    index: { label: 'Leaderboards', icon: 'trophy-outline', selectedIcon: 'trophy' },
    submit: { label: 'Submit', icon: 'plus-circle-outline', selectedIcon: 'plus-circle' },
    'my-players': { label: 'My Players', icon: 'account-group-outline', selectedIcon: 'account-group' },
    account: { label: 'Account', icon: 'account-circle-outline', selectedIcon: 'account-circle' },
    review: { label: 'Review', icon: 'shield-check-outline', selectedIcon: 'shield-check' },
};

// The built-in bar gives tabs equal widths, which truncates "Leaderboards" when five tabs share a small phone.
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
    const styles = useStyles();

    return (
        <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
            {state.routes.map((route, index) => {
                const tab = TABS[route.name];
                const isSelected = index === state.index;
                const color = isSelected ? 'selected' : 'textMuted';

                function selectTab(): void {
                    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                    if (!isSelected && !event.defaultPrevented) {
                        navigation.navigate(route.name, route.params);
                    }
                }

                return (
                    tab && (
                        <Touchable
                            key={route.key}
                            role={TAB_ROLE}
                            label={tab.label}
                            aria-selected={isSelected}
                            accessibilityShowsLargeContentViewer
                            accessibilityLargeContentTitle={tab.label}
                            onPress={selectTab}
                            style={[styles.tab, route.name === 'index' && styles.wideTab]}
                        >
                            <Icon name={isSelected ? tab.selectedIcon : tab.icon} size={26} color={color} />
                            <Text variant="captionStrong" color={color} allowFontScaling={false} style={styles.label}>
                                {tab.label}
                            </Text>
                        </Touchable>
                    )
                );
            })}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    bar: { flexDirection: 'row', backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.outline },
    tab: {
        flex: 1,
        minHeight: 56,
        alignItems: 'center',
        justifyContent: 'center',
    },
    wideTab: { minWidth: 82 },
    label: { fontSize: 11 },
}));
