import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from 'app/components/Icon';
import { Text } from 'app/components/Text';
import { Touchable } from 'app/components/Touchable';
import { colors } from 'app/theme/colors';

import type { TabParamList } from './routes';

const TABS = [
  { name: 'Home', icon: 'clock', labelKey: 'tabs.clock' },
  { name: 'Log', icon: 'bar-chart-2', labelKey: 'tabs.log' },
  { name: 'Bookmarks', icon: 'bookmark', labelKey: 'tabs.bookmarks' },
  { name: 'Settings', icon: 'settings', labelKey: 'tabs.settings' },
] as const satisfies { name: keyof TabParamList; icon: IconName; labelKey: string }[];

/** iOS has no tab trait. VoiceOver reads a button inside a tab bar as a tab. */
const ROLES =
  Platform.OS === 'ios'
    ? ({ bar: 'tabbar', tab: 'button' } as const)
    : ({ bar: 'tablist', tab: 'tab' } as const);

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View accessibilityRole={ROLES.bar} style={styles.tabs}>
        {TABS.map(({ name, icon, labelKey }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? 'accent' : 'textMuted';
          return (
            <Touchable
              key={name}
              accessibilityRole={ROLES.tab}
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              // As in the system's tab bar, large text is shown on a long press.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(labelKey)}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={icon} size={23} color={color} />
              <Text
                size={11}
                color={color}
                maxFontSizeMultiplier={1.4}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
    backgroundColor: colors.background,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: 560 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 4 },
});
