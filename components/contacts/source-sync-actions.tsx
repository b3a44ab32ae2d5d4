import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';
import { requestConfirmation } from '@/hooks/feedback/confirmation-store';
import { useDeviceSetting } from '@/hooks/use-device-setting';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { stopContactSync, syncContacts } from '@/lib/contacts/sync-contacts';
import { PULL_FAILURE, PUSH_FAILURE } from '@/lib/contacts/sync-settings';
import type { ContactSource } from '@/lib/db/schema/contacts';

export function SourceSyncActions({ source }: { source: ContactSource }): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const runAction = useRunAction();
  const [pullFailure] = useDeviceSetting(PULL_FAILURE[source]);
  const [pushFailure] = useDeviceSetting(PUSH_FAILURE[source]);
  const manualSync = useMutation({ mutationFn: () => syncContacts(workspace, source) });
  const failure = pullFailure ?? pushFailure;

  async function confirmStop(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`contacts.sync.stop.title.${source}`),
      message: t('contacts.sync.stop.message'),
      confirmLabel: t('contacts.sync.stop.action'),
      isDestructive: true,
    });
    if (isConfirmed) await runAction(() => stopContactSync(workspace, source));
  }

  return (
    <>
      <Row gap="sm">
        <Button
          fill
          variant="tonal"
          icon="sync"
          label={t('contacts.sync.now')}
          loading={manualSync.isPending}
          onPress={manualSync.mutate}
        />
        <Button
          fill
          variant="outlined"
          label={t('contacts.sync.stop.action')}
          onPress={confirmStop}
        />
      </Row>
      {failure ? <InlineNotice title={failure} /> : null}
      {!failure && manualSync.isSuccess && (
        <InlineNotice color="primary" icon="check" title={t('contacts.sync.upToDate')} />
      )}
    </>
  );
}
