import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountLine } from '@/components/ui/amount-line';
import { ColorDot } from '@/components/ui/color-dot';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { WrappingRow } from '@/components/ui/wrapping-row';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import type { AppointmentSummary } from '@/lib/appointments/queries';
import { toPlainSpaces } from '@/lib/text/plain-spaces';

const MIN_NAME_WIDTH = 140;

/** Each service at its booked price, and the difference to a price that the owner edited. */
export function ServiceLines({ appointment }: { appointment: AppointmentSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatMoney } = useFormatter();
  const lines = appointment.service_ids.map((id) => ({
    id,
    service: appointment.services.find((service) => service.id === id),
    priceMinor: appointment.service_prices_minor[id] ?? 0,
  }));
  const adjustmentMinor = appointment.price_minor - sumBy(lines, (line) => line.priceMinor);

  if (lines.length === 0) return <Text color="secondaryText">{t('appointments.noServices')}</Text>;
  return (
    <>
      {lines.map(({ id, service, priceMinor }) => (
        <Row key={id} gap="sm">
          {service && <ColorDot color={service.color} />}
          <WrappingRow
            minTextWidth={MIN_NAME_WIDTH}
            trailing={
              <Text tabular>{toPlainSpaces(formatMoney(priceMinor, appointment.currency))}</Text>
            }
          >
            <Row wrap style={{ columnGap: SPACING.sm }}>
              <Text variant="rowTitle">{service?.name ?? t('appointments.deletedService')}</Text>
              {service && (
                <Text variant="caption" color="secondaryText">
                  {formatDuration(service.duration_min)}
                </Text>
              )}
            </Row>
          </WrappingRow>
        </Row>
      ))}
      {adjustmentMinor !== 0 && (
        <AmountLine
          label={t(adjustmentMinor < 0 ? 'appointments.discount' : 'appointments.surcharge')}
          amount={formatMoney(adjustmentMinor, appointment.currency)}
        />
      )}
    </>
  );
}
