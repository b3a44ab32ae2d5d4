import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CHANNEL_ICONS } from '@/components/messaging/channel-icons';
import { Card } from '@/components/ui/card';
import { ScreenContent } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SelectField } from '@/components/ui/select-field';
import { Text } from '@/components/ui/text';
import { useDeviceSetting } from '@/hooks/use-device-setting';
import { type Channel, CHANNELS } from '@/lib/messaging/channels';
import type { HandReminder } from '@/lib/reminders/hand-reminders';
import type { DeviceSetting } from '@/lib/settings/device-settings';

import { HandReminderRow } from './hand-reminder-row';

const CHANNEL_SETTING: DeviceSetting<Channel> = { key: 'handReminderChannel', defaultValue: 'sms' };

export function HandReminderList({ reminders }: { reminders: HandReminder[] }): ReactElement {
  const { t } = useTranslation();
  const [channel, setChannel] = useDeviceSetting(CHANNEL_SETTING);
  const doneCount = reminders.filter((reminder) => reminder.isDone).length;
  const options = CHANNELS.map((value) => ({
    value,
    label: t(`messaging.channels.${value}`),
    icon: CHANNEL_ICONS[value],
  }));
  return (
    <ScreenContent>
      <Card>
        <Text color="secondaryText">{t('reminders.byHand.description')}</Text>
        <SelectField
          label={t('messaging.openIn')}
          icon={CHANNEL_ICONS[channel]}
          options={options}
          value={channel}
          onChange={setChannel}
        />
      </Card>
      <Section
        title={t('common.tomorrow')}
        detail={t('reminders.byHand.progress', { doneCount, totalCount: reminders.length })}
      >
        {reminders.map((reminder) => (
          <HandReminderRow key={reminder.appointment.id} {...reminder} preferredChannel={channel} />
        ))}
      </Section>
    </ScreenContent>
  );
}
