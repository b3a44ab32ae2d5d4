import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useMaxFontScale } from '@/hooks/use-max-font-scale';
import { createStyles } from '@/hooks/use-theme';
import type { Client } from '@/lib/db/schema/clients';

import { CLIENT_TABS } from './client-tabs';

export function ClientHistory({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const maxFontScale = useMaxFontScale();
  const [selectedTab, setSelectedTab] = useState(CLIENT_TABS[0]);
  const { data: counts = [] } = useLocalQuery({
    key: ['clients', 'tabCounts', client.id],
    tables: CLIENT_TABS.flatMap((tab) => tab.tables),
    read: (db) => Promise.all(CLIENT_TABS.map((tab) => tab.countItems(db, client.id))),
  });

  return (
    <Column gap="md">
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabList}
      >
        {CLIENT_TABS.map((tab, index) => {
          const isSelected = tab === selectedTab;
          const color = isSelected ? 'primary' : 'secondaryText';
          const countText = counts[index] ? ` ${counts[index]}` : '';
          return (
            <Touchable
              key={tab.labelKey}
              role="tab"
              aria-selected={isSelected}
              accessibilityLabel={t(tab.labelKey) + countText}
              onPress={() => setSelectedTab(tab)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Text variant="control" color={color} maxFontSizeMultiplier={maxFontScale}>
                {t(tab.labelKey)}
                {!isNarrow && (
                  <Text variant="caption" color={color}>
                    {countText}
                  </Text>
                )}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
      <selectedTab.Content client={client} />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tabList: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
  selectedTab: { borderBottomColor: colors.primary },
}));
