import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HandReminderList } from '@/components/reminders/by-hand/hand-reminder-list';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useHandReminders } from '@/hooks/reminders/use-hand-reminders';

export function HandRemindersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('reminders.byHand.title')}>
      <QueryView query={useHandReminders()}>
        {(reminders) =>
          reminders.length === 0 ? (
            <EmptyState
              icon="check-all"
              title={t('reminders.byHand.empty.title')}
              message={t('reminders.byHand.empty.message')}
            />
          ) : (
            <HandReminderList reminders={reminders} />
          )
        }
      </QueryView>
    </Screen>
  );
}
