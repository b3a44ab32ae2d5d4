import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useReminderSettings } from '@/hooks/reminders/use-reminder-settings';

export function MessageTemplatesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addLabel = t('reminders.templates.newTitle');
  const openEditor = (templateName?: string): void =>
    navigation.navigate('MessageTemplateEditor', { templateName });

  return (
    <Screen
      title={t('reminders.templates.title')}
      actions={
        <IconButton
          variant="primary"
          icon="plus"
          accessibilityLabel={addLabel}
          onPress={openEditor}
        />
      }
      toolbar={<Text color="secondaryText">{t('reminders.templates.description')}</Text>}
    >
      <QueryView query={useReminderSettings()}>
        {({ message_templates }) => (
          <List
            data={message_templates}
            renderItem={({ item }) => (
              <ListRow
                title={item.name}
                subtitle={item.text}
                trailing={<Icon name="chevron-right" color="secondaryText" />}
                onPress={() => openEditor(item.name)}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="text-box-multiple-outline"
                title={t('reminders.templates.empty')}
                action={{ icon: 'plus', label: t('reminders.templates.add'), onPress: openEditor }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
