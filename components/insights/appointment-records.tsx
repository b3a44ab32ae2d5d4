import type { SQL } from 'drizzle-orm';
import type { ReactElement } from 'react';

import { AppointmentRow } from '@/components/appointments/appointment-row';
import { List } from '@/components/ui/list';
import { QueryView } from '@/components/ui/query-view';
import { usePagedRows } from '@/hooks/use-paged-rows';
import { APPOINTMENT_SUMMARY_TABLES, listAppointmentSummaries } from '@/lib/appointments/queries';

interface AppointmentRecordsProps {
  /** Identifies `filter` and `order` in the query cache. */
  queryKey: unknown[];
  filter: SQL | undefined;
  order?: 'asc' | 'desc';
  /** Shows each appointment's fee instead of its price. */
  showsFees?: boolean;
  header?: ReactElement;
  emptyState: ReactElement;
}

/** The appointments behind a figure. */
export function AppointmentRecords({
  order = 'desc',
  ...props
}: AppointmentRecordsProps): ReactElement {
  const { query, loadMore } = usePagedRows({
    key: ['insights', 'appointments', ...props.queryKey],
    tables: APPOINTMENT_SUMMARY_TABLES,
    read: (db, limit) => listAppointmentSummaries(db, { filter: props.filter, order, limit }),
  });
  return (
    <QueryView query={query}>
      {(appointments) =>
        appointments.length === 0 ? (
          props.emptyState
        ) : (
          <List
            data={appointments}
            keyExtractor={(appointment) => appointment.id}
            onEndReached={loadMore}
            ListHeaderComponent={props.header}
            renderItem={({ item }) => (
              <AppointmentRow
                showsDate
                appointment={props.showsFees ? { ...item, price_minor: item.fee_minor } : item}
              />
            )}
          />
        )
      }
    </QueryView>
  );
}
