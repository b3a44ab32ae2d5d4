import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LimitedAccessNotice } from '@/components/contacts/limited-access-notice';
import { LinkMatchesNotice } from '@/components/contacts/link-matches-notice';
import { SourceAccessBanner } from '@/components/contacts/source-access-banner';
import { ImportProgress } from '@/components/imports/import-progress';
import { ImportReview } from '@/components/imports/import-review';
import { ErrorState } from '@/components/ui/error-state';
import { Screen, ScreenContent } from '@/components/ui/screen';
import { useSourceAccess } from '@/hooks/contacts/use-source-access';
import { useWorkspace } from '@/hooks/use-workspace';
import { getAddressBook } from '@/lib/contacts/sources';
import type { ContactSource } from '@/lib/db/schema/contacts';
import { buildContactCandidates } from '@/lib/imports/candidates';
import type { Progress } from '@/lib/ports/address-book';

type Props = StaticScreenProps<{ source: ContactSource }>;

export function ContactImportScreen({ route }: Props): ReactElement {
  const { source } = route.params;
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const access = useSourceAccess(source);
  const [progress, setProgress] = useState<Progress>();
  const {
    data: candidates,
    error,
    refetch,
  } = useQuery({
    queryKey: ['imports', 'contacts', source, access.isGranted],
    enabled: access.isGranted,
    async queryFn() {
      const contacts = await getAddressBook(workspace, source).listContacts(setProgress);
      return buildContactCandidates(workspace.store.db, source, contacts);
    },
  });
  const title = t(`contacts.sources.${source}`);

  if (candidates && !error) {
    return (
      <ImportReview
        title={title}
        source={source}
        candidates={candidates}
        reloadCandidates={refetch}
      >
        {source === 'phone' && <LimitedAccessNotice onAccessChange={refetch} />}
        <LinkMatchesNotice source={source} candidates={candidates} onLinked={refetch} />
      </ImportReview>
    );
  }
  const loadingState = error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <ImportProgress title={t('contacts.reading')} progress={progress} />
  );
  return (
    <Screen title={title}>
      <ScreenContent>
        {access.isDenied ? <SourceAccessBanner source={source} /> : loadingState}
      </ScreenContent>
    </Screen>
  );
}
