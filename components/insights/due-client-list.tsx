import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { GroupLabel } from '@/components/ui/section';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import type { BirthdayClient } from '@/lib/insights/birthdays';
import type { DueClient } from '@/lib/insights/due-clients';

import { DueClientCard, type DueClientCardProps } from './due-client-card';

type Item = { key: string } & ({ title: string } | { card: DueClientCardProps });

function buildSection(title: string, cards: DueClientCardProps[]): Item[] {
  if (cards.length === 0) return [];
  return [
    { key: title, title },
    ...cards.map((card) => ({ key: `${title} ${card.client.id}`, card })),
  ];
}

interface DueClientListProps {
  birthdayClients: BirthdayClient[];
  dueClients: DueClient[];
  onEndReached: () => void;
}

export function DueClientList({
  birthdayClients,
  dueClients,
  onEndReached,
}: DueClientListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();

  function describeBirthday(client: BirthdayClient): DueClientCardProps {
    const reason =
      client.date === today
        ? t('insights.due.birthdayToday')
        : t('insights.due.birthdayOn', { date: formatDate(client.date, 'weekdayMonthDay') });
    return { client, reason, icon: 'cake-variant-outline' };
  }

  function describeAbsence(client: DueClient): DueClientCardProps {
    const lines = [
      t('insights.due.lastVisit', { count: client.daysSinceVisit }),
      t('insights.due.usualInterval', { count: Math.round(client.medianIntervalDays) }),
    ];
    return { client, reason: lines.join('\n') };
  }

  const items = [
    ...buildSection(t('insights.due.birthdays'), birthdayClients.map(describeBirthday)),
    ...buildSection(t('insights.due.regulars'), dueClients.map(describeAbsence)),
  ];
  if (items.length === 0) {
    return (
      <EmptyState
        icon="account-clock-outline"
        title={t('insights.due.empty.title')}
        message={t('insights.due.empty.message')}
      />
    );
  }
  return (
    <List
      data={items}
      onEndReached={onEndReached}
      keyExtractor={(item) => item.key}
      getItemType={(item) => ('card' in item ? 'card' : 'label')}
      renderItem={({ item }) =>
        'card' in item ? (
          // The key keeps a recycled cell from passing an open message draft to another client.
          <DueClientCard key={item.key} {...item.card} />
        ) : (
          <View style={styles.label}>
            <GroupLabel title={item.title} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ label: { paddingTop: SPACING.sm } });
