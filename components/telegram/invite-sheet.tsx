import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HandMessageSheet } from '@/components/messaging/hand-message-sheet';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { RADIUS } from '@/constants/theme';
import { useWorkspace } from '@/hooks/use-workspace';
import type { Client } from '@/lib/db/schema/clients';
import { fetchInviteUrl } from '@/lib/telegram/telegram-links';

import { InviteOptions } from './invite-options';

interface InviteSheetProps {
  client: Client;
  onDismiss: () => void;
}

export function InviteSheet({ client, onDismiss }: InviteSheetProps): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [isComposing, setIsComposing] = useState(false);
  const { name } = client;
  const query = useQuery({
    queryKey: ['telegram', 'invite', client.id],
    queryFn: () => fetchInviteUrl(workspace, client.id),
  });

  if (isComposing) {
    const text = t('telegram.invite.message', { name, url: query.data });
    return <HandMessageSheet client={client} initialText={text} onDismiss={onDismiss} />;
  }
  return (
    <Sheet
      title={t('telegram.invite.title', { name })}
      subtitle={t('telegram.invite.subtitle')}
      onDismiss={onDismiss}
    >
      <QueryView
        query={query}
        skeleton={<Skeleton width="100%" height={360} radius={RADIUS.card} />}
      >
        {(url) => <InviteOptions url={url} onCompose={() => setIsComposing(true)} />}
      </QueryView>
    </Sheet>
  );
}
