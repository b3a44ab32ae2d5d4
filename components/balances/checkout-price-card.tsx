import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ServiceLines } from '@/components/appointments/detail/service-lines';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { FormAmountField } from '@/components/ui/text-field';
import { TotalRow } from '@/components/ui/total-row';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import type { AppointmentSummary } from '@/lib/appointments/queries';
import type { CheckoutFormValues } from '@/lib/balances/checkout-form';

export function CheckoutPriceCard({
  appointment,
}: {
  appointment: AppointmentSummary;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney } = useFormatter();
  const { control } = useFormContext<CheckoutFormValues>();
  const [isEditing, setIsEditing] = useState(false);
  const { price_minor, currency } = appointment;
  return (
    <Card style={{ backgroundColor: colors.background }}>
      <ServiceLines appointment={appointment} />
      <Divider />
      {isEditing ? (
        <FormAmountField
          autoFocus
          control={control}
          name="price"
          label={t('common.price')}
          currency={currency}
        />
      ) : (
        <TotalRow emphasis="amount" amount={formatMoney(price_minor, currency)}>
          <Button
            compact
            variant="text"
            label={t('balances.checkout.changePrice')}
            onPress={() => setIsEditing(true)}
          />
        </TotalRow>
      )}
    </Card>
  );
}
