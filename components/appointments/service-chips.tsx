import { useNavigation } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Row } from '@/components/ui/stack';
import { useServices } from '@/hooks/services/use-services';
import { useFormatter } from '@/hooks/use-formatter';
import { useProfile } from '@/hooks/use-profile';
import { type AppointmentFormValues, sumServices } from '@/lib/appointments/appointment-form';

export function ServiceChips(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { locale } = useFormatter();
  const { base_currency } = useProfile();
  const { control, setValue } = useFormContext<AppointmentFormValues>();
  const [selectedIds, currency] = useWatch({ control, name: ['service_ids', 'currency'] });
  const { data: allServices = [] } = useServices();
  const services = allServices.filter(({ id, archived }) => !archived || selectedIds.includes(id));

  function toggleService(serviceId: string): void {
    const selectedServices = xor(selectedIds, [serviceId]).flatMap(
      (id) => services.find((service) => service.id === id) ?? [],
    );
    const totals = sumServices(selectedServices, base_currency, locale);
    for (const name of ['service_ids', 'currency', 'duration', 'price'] as const) {
      setValue(name, totals[name], { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <Field label={t('appointments.services')}>
      <Row gap="sm" wrap>
        {services.map((service) => {
          const isSelected = selectedIds.includes(service.id);
          return (
            <Chip
              key={service.id}
              label={service.name}
              selected={isSelected}
              icon={isSelected ? 'check' : undefined}
              dotColor={service.color}
              disabled={!isSelected && selectedIds.length > 0 && service.currency !== currency}
              onPress={() => toggleService(service.id)}
            />
          );
        })}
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
