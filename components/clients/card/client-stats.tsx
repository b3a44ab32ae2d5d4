import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountLine } from '@/components/ui/amount-line';
import { Column, Row } from '@/components/ui/stack';
import { useSpentText } from '@/hooks/balances/use-spent-text';
import { useCardLineLength } from '@/hooks/use-card-line-length';
import { useLocalQuery } from '@/hooks/use-local-query';
import { countClientAppointments } from '@/lib/clients/visits';
import { appointments } from '@/lib/db/schema/appointments';
import type { Client } from '@/lib/db/schema/clients';

import { ClientStat } from './client-stat';

const LOADING_TEXT = '–';
/** The characters of a line that the two counts and their labels need beside the amount. */
const COUNT_COLUMNS_LENGTH = 12;

export function ClientStats({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const { data: counts } = useLocalQuery({
    key: ['clients', 'appointmentCounts', client.id],
    tables: [appointments],
    read: (db) => countClientAppointments(db, client.id),
  });
  const getLineLength = useCardLineLength();
  const spentText = useSpentText(client.id) ?? LOADING_TEXT;
  const stats = [
    { label: t('clients.card.visits'), value: String(counts?.visitCount ?? LOADING_TEXT) },
    { label: t('balances.spent'), value: spentText },
    { label: t('clients.card.noShows'), value: String(counts?.noShowCount ?? LOADING_TEXT) },
  ];

  if (spentText.length + COUNT_COLUMNS_LENGTH > getLineLength('section')) {
    return (
      <Column gap="sm">
        {stats.map(({ label, value }) => (
          <AmountLine key={label} label={label} amount={value} />
        ))}
      </Column>
    );
  }
  return (
    <Row align="stretch">
      {stats.map((stat, index) => (
        <ClientStat key={stat.label} {...stat} isFirst={index === 0} />
      ))}
    </Row>
  );
}
