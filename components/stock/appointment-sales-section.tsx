import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';
import { useDocuments } from '@/hooks/stock/use-documents';

import { DocumentRow } from './document-row';

export function AppointmentSalesSection(filter: { appointmentId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: sales = [] } = useDocuments(filter).query;
  if (sales.length === 0) return null;
  return (
    <Section title={t('stock.documents.filters.sale')}>
      {sales.map((sale) => (
        <DocumentRow key={sale.id} document={sale} hidesCounterparty />
      ))}
    </Section>
  );
}
