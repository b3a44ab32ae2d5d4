import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountLine } from '@/components/ui/amount-line';
import { Card, Divider } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import type { Appointment } from '@/lib/db/schema/appointments';
import { RATE_TABLES } from '@/lib/db/schema/rates';
import { products } from '@/lib/db/schema/stock';
import { formatQuantity } from '@/lib/stock/quantity';
import { getMaterialUsage } from '@/lib/stock/source-movements';

interface UsedMaterialsSectionProps {
  appointment: Appointment;
}

export function UsedMaterialsSection({
  appointment,
}: UsedMaterialsSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney, locale } = useFormatter();
  const { data: usage } = useLocalQuery({
    key: ['materialUsage', appointment.id],
    tables: [products, ...RATE_TABLES],
    read: (db) => getMaterialUsage(db, appointment.id),
  });
  if (!usage?.movements.length) return null;

  const costText =
    usage.costMinor === null
      ? t('stock.documents.noRate')
      : formatMoney(usage.costMinor, appointment.currency);
  return (
    <Section title={t('stock.materials.used')}>
      <Card>
        {usage.movements.map(({ line_index, product, qty_milli }) => (
          <AmountLine
            key={line_index}
            label={product.name}
            amount={formatQuantity(qty_milli, product.unit, locale)}
          />
        ))}
        <Divider />
        <AmountLine emphasis="section" label={t('stock.materials.cost')} amount={costText} />
      </Card>
    </Section>
  );
}
