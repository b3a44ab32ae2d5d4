import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { SheetList } from '@/components/ui/sheet-list';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useProfile } from '@/hooks/use-profile';
import { useRefetchOnForeground } from '@/hooks/use-refetch-on-foreground';
import { listRecentCalls, type RecentCall } from '@/lib/calls/recent-calls';
import { clients } from '@/lib/db/schema/clients';
import type { PhoneCalls } from '@/lib/ports/phone-calls';

import { RecentCallRow } from './recent-call-row';

interface RecentCallsSheetProps {
  phoneCalls: PhoneCalls;
  onSelect: (call: RecentCall) => void;
  onDismiss: () => void;
}

export function RecentCallsSheet({
  phoneCalls,
  onSelect,
  onDismiss,
}: RecentCallsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { region } = useProfile();
  const query = useLocalQuery({
    key: ['recentCalls'],
    tables: [clients],
    read: (db) => listRecentCalls(db, phoneCalls, region),
  });
  useRefetchOnForeground(query.refetch);

  return (
    <Sheet fullHeight title={t('calls.recent.title')} onDismiss={onDismiss}>
      <QueryView query={query}>
        {(calls) =>
          calls.length === 0 ? (
            <EmptyState
              icon="phone-log-outline"
              title={t('calls.recent.emptyTitle')}
              message={t('calls.recent.emptyMessage')}
            />
          ) : (
            <SheetList
              data={calls}
              keyExtractor={(call) => call.phone}
              renderItem={({ item }) => (
                <RecentCallRow call={item} onPress={() => onSelect(item)} />
              )}
            />
          )
        }
      </QueryView>
    </Sheet>
  );
}
