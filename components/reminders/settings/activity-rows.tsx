import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { SettingsRow } from '@/components/ui/settings-row';
import { useHandReminders } from '@/hooks/reminders/use-hand-reminders';

export function ActivityRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCount = useHandReminders().data?.filter((reminder) => !reminder.isDone).length;
  return (
    <RowGroup>
      <SettingsRow
        icon="gesture-tap"
        title={t('reminders.byHand.title')}
        value={openCount ? t('reminders.byHand.openCount', { openCount }) : undefined}
        onPress={() => navigation.navigate('HandReminders')}
      />
      <SettingsRow
        icon="history"
        title={t('reminders.log.title')}
        onPress={() => navigation.navigate('MessageLog')}
      />
    </RowGroup>
  );
}
