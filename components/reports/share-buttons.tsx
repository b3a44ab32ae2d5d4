import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { type BuildPrintout, useSharePrintout } from '@/hooks/reports/use-share-printout';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import type { Appointment } from '@/lib/db/schema/appointments';
import { ALL_TIME, type Period } from '@/lib/finance/period';
import { buildPriceList } from '@/lib/printouts/price-list';
import { buildAppointmentReceipt, buildSaleReceipt } from '@/lib/printouts/receipt';
import { buildStatement } from '@/lib/printouts/statement';
import type { DocumentSummary } from '@/lib/stock/document-queries';

interface SharePdfButtonProps {
  name: 'receipt' | 'statement' | 'priceList';
  buildPrintout: BuildPrintout;
}

function SharePdfButton({ name, buildPrintout }: SharePdfButtonProps): ReactElement {
  const { t } = useTranslation();
  const { share, isSharing } = useSharePrintout(buildPrintout);
  return (
    <IconButton
      icon={name === 'receipt' ? 'receipt-text-outline' : 'export-variant'}
      accessibilityLabel={t(`reports.${name}.share`)}
      disabled={isSharing}
      onPress={() => share('pdf')}
    />
  );
}

export function SaleReceiptButton({ sale }: { sale: DocumentSummary }): ReactElement {
  const formatter = useFormatter();
  return (
    <SharePdfButton name="receipt" buildPrintout={(db) => buildSaleReceipt(db, sale, formatter)} />
  );
}

export function AppointmentReceiptButton(props: { appointment: Appointment }): ReactElement | null {
  const formatter = useFormatter();
  if (props.appointment.status !== 'completed') return null;
  return (
    <SharePdfButton
      name="receipt"
      buildPrintout={(db) => buildAppointmentReceipt(db, props.appointment, formatter)}
    />
  );
}

export function StatementButton(props: { clientId: string; period?: Period }): ReactElement {
  const { clientId, period = ALL_TIME } = props;
  const formatter = useFormatter();
  return (
    <SharePdfButton
      name="statement"
      buildPrintout={(db) => buildStatement(db, clientId, period, formatter)}
    />
  );
}

export function PriceListButton(): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  return (
    <SharePdfButton name="priceList" buildPrintout={(db) => buildPriceList(db, today, formatter)} />
  );
}
