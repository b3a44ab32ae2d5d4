import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CHANNEL_ICONS } from '@/components/messaging/channel-icons';
import { Chip } from '@/components/ui/chip';
import { type Option, OptionSheet } from '@/components/ui/option-sheet';
import { CHANNELS } from '@/lib/messaging/channels';
import type { MessageLogFilter } from '@/lib/reminders/message-log';

type ChannelChoice = MessageLogFilter['channel'];

interface ChannelFilterProps {
  value: ChannelChoice;
  onChange: (value: ChannelChoice) => void;
}

export function ChannelFilter({ value, onChange }: ChannelFilterProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const buildOption = (choice: ChannelChoice): Option<ChannelChoice> =>
    choice === 'all'
      ? { value: choice, label: t('reminders.log.allChannels'), icon: 'forum-outline' }
      : { value: choice, label: t(`messaging.channels.${choice}`), icon: CHANNEL_ICONS[choice] };
  return (
    <>
      <Chip dropdown label={buildOption(value).label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={t('reminders.log.channel')}
          options={[buildOption('all'), ...CHANNELS.map(buildOption)]}
          value={value}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
