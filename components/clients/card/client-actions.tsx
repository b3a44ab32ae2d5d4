import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/ui/action-menu';
import { IconButton } from '@/components/ui/icon-button';
import type { SettingsRowProps } from '@/components/ui/settings-row';
import { useMergeClients } from '@/hooks/clients/use-merge-clients';
import { useDeleteOrArchive } from '@/hooks/use-delete-or-archive';
import { useSetArchived } from '@/hooks/use-set-archived';
import { hasClientHistory } from '@/lib/clients/history';
import { type Client, clients } from '@/lib/db/schema/clients';

import { MergePickerSheet } from './merge-picker-sheet';

export function ClientActions({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMergePickerOpen, setIsMergePickerOpen] = useState(false);
  const setArchived = useSetArchived(clients);
  const deleteOrArchive = useDeleteOrArchive(clients, hasClientHistory);
  const mergeIntoClient = useMergeClients(client);

  const bookAction: SettingsRowProps = {
    icon: 'calendar-plus',
    title: t('clients.card.book'),
    onPress: () => navigation.navigate('AppointmentEditor', { clientId: client.id }),
  };
  const actions: SettingsRowProps[] = [
    {
      icon: 'call-merge',
      title: t('clients.merge.action'),
      onPress: () => setIsMergePickerOpen(true),
    },
    {
      icon: client.archived ? 'archive-arrow-up-outline' : 'archive-outline',
      title: t(client.archived ? 'common.restore' : 'common.archive'),
      onPress: () => setArchived(client, !client.archived),
    },
    {
      icon: 'trash-can-outline',
      title: t('common.delete'),
      destructive: true,
      async onPress() {
        if (await deleteOrArchive(client)) navigation.goBack();
      },
    },
  ];

  return (
    <>
      <IconButton
        icon="pencil-outline"
        accessibilityLabel={t('clients.editTitle')}
        onPress={() => navigation.navigate('ClientEditor', { clientId: client.id })}
      />
      <ActionMenu
        title={client.name}
        actions={client.archived ? actions : [bookAction, ...actions]}
      />
      {isMergePickerOpen && (
        <MergePickerSheet
          target={client}
          onDismiss={() => setIsMergePickerOpen(false)}
          onSelect={(source) => {
            setIsMergePickerOpen(false);
            void mergeIntoClient(source);
          }}
        />
      )}
    </>
  );
}
