import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from 'react-native-paper';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useTabBadgeCounts } from '@/hooks/use-tab-badge-counts';
import { createStyles } from '@/hooks/use-theme';

const TAB_ICONS = {
  Calendar: { focused: 'calendar-blank', unfocused: 'calendar-blank-outline' },
  Clients: { focused: 'account-multiple', unfocused: 'account-multiple-outline' },
  Catalog: { focused: 'tag', unfocused: 'tag-outline' },
  Finance: { focused: 'wallet', unfocused: 'wallet-outline' },
  More: { focused: 'dots-horizontal-circle', unfocused: 'dots-horizontal-circle-outline' },
} satisfies Record<string, Record<string, IconName>>;

type TabName = keyof typeof TAB_ICONS;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const badgeCounts = useTabBadgeCounts();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isFocused = index === state.index;
        const color = isFocused ? 'primary' : 'secondaryText';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isFocused}
            accessibilityLabel={t(`common.tabs.${name}`)}
            style={styles.tab}
            onPress={() => {
              void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(name);
            }}
          >
            <Icon
              name={TAB_ICONS[name][isFocused ? 'focused' : 'unfocused']}
              size={22}
              color={color}
            />
            <Text variant="tabLabel" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`common.tabs.${name}`)}
            </Text>
            {Boolean(badgeCounts[name]) && (
              <Badge size={18} style={styles.badge}>
                {badgeCounts[name]}
              </Badge>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  tab: { flex: 1, maxWidth: 128, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  badge: { position: 'absolute', top: 2, left: '56%', color: colors.onPrimary },
}));
