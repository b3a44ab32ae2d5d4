import { useNavigation } from '@react-navigation/native';
import { xorBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Row } from '@/components/ui/stack';
import { useSetServices } from '@/hooks/appointments/use-set-services';
import { useServices } from '@/hooks/services/use-services';
import type { AppointmentFormValues } from '@/lib/appointments/appointment-form';
import type { Service } from '@/lib/db/schema/services';

export function ServiceChips(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control } = useFormContext<AppointmentFormValues>();
  const [selectedServices, currency] = useWatch({ control, name: ['services', 'currency'] });
  const { errors } = useFormState({ control, name: 'services' });
  const setServices = useSetServices();
  const { data: allServices = [] } = useServices();

  const isSelected = (service: Service): boolean =>
    selectedServices.some(({ id }) => id === service.id);
  const hasOtherCurrency = (service: Service): boolean =>
    selectedServices.length > 0 && !isSelected(service) && service.currency !== currency;
  const services = allServices.filter((service) => !service.archived || isSelected(service));
  const hint = services.some(hasOtherCurrency)
    ? t('appointments.mixedCurrencies', { currency })
    : undefined;

  return (
    <Field label={t('appointments.services')} hint={hint} error={errors.services?.message}>
      <Row gap="sm" wrap>
        {services.map((service) => (
          <Chip
            key={service.id}
            label={service.name}
            selected={isSelected(service)}
            icon={isSelected(service) ? 'check' : undefined}
            dotColor={service.color}
            disabled={hasOtherCurrency(service)}
            onPress={() => setServices(xorBy(selectedServices, [service], ({ id }) => id))}
          />
        ))}
        <Chip
          icon="plus"
          label={t('common.new')}
          accessibilityLabel={t('services.newTitle')}
          onPress={() => navigation.navigate('ServiceEditor')}
        />
      </Row>
    </Field>
  );
}
