import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/banner';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import type { ContactSource } from '@/lib/db/schema/contacts';
import type { ImportCandidate } from '@/lib/imports/candidates';
import { linkMatchingClients } from '@/lib/imports/import-clients';

interface LinkMatchesNoticeProps {
  source: ContactSource;
  candidates: ImportCandidate[];
  onLinked: () => void;
}

/** Offers to link contacts to the clients that they duplicate, as on a new phone. */
export function LinkMatchesNotice({
  source,
  candidates,
  onLinked,
}: LinkMatchesNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const runAction = useRunAction();
  const matches = candidates.filter((candidate) => candidate.matchingClient);

  async function linkMatches(): Promise<void> {
    if (await runAction(() => linkMatchingClients(store, source, matches))) onLinked();
  }

  if (matches.length === 0) return null;
  return (
    <InlineNotice
      color="primary"
      icon="link-variant"
      title={t('contacts.link.title', { count: matches.length })}
      message={t('contacts.link.message')}
      action={{ label: t('contacts.link.action'), onPress: linkMatches }}
    />
  );
}
