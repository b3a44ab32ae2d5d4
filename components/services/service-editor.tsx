import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MaterialFields } from '@/components/stock/material-fields';
import { ArchiveActions } from '@/components/ui/archive-actions';
import { Card } from '@/components/ui/card';
import { CURRENCY_OPTIONS } from '@/components/ui/currency-options';
import { EditorScreen } from '@/components/ui/editor-screen';
import { FieldRow } from '@/components/ui/field';
import { Section } from '@/components/ui/section';
import { FormSelectField } from '@/components/ui/select-field';
import { Text } from '@/components/ui/text';
import { FormAmountField, FormTextField } from '@/components/ui/text-field';
import { PALETTE } from '@/constants/theme';
import { useEditorForm } from '@/hooks/forms/use-editor-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useProfile } from '@/hooks/use-profile';
import { useWorkspace } from '@/hooks/use-workspace';
import { type Service, services } from '@/lib/db/schema/services';
import { hasServiceHistory } from '@/lib/services/queries';
import {
  buildServiceFormValues,
  createServiceSchema,
  type ServiceFormValues,
} from '@/lib/services/service-form';

import { ColorPicker } from './color-picker';

interface ServiceEditorProps {
  title: string;
  serviceId?: string;
  allServices: Service[];
}

function findUnusedColor(allServices: Service[]): string {
  const usedColors = allServices.map((service) => service.color);
  return Object.values(PALETTE).find((color) => !usedColors.includes(color)) ?? PALETTE.green;
}

export function ServiceEditor({ title, serviceId, allServices }: ServiceEditorProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { locale } = useFormatter();
  const currency = useProfile().base_currency;
  const service = allServices.find(({ id }) => id === serviceId);
  const editor = useEditorForm({
    schema: (values: ServiceFormValues) => createServiceSchema(values.currency, locale),
    defaultValues: service
      ? buildServiceFormValues(service, locale)
      : {
          name: '',
          price: '',
          currency,
          duration_min: '30',
          color: findUnusedColor(allServices),
          materials: [],
        },
    editedRow: { table: services, id: serviceId },
    onSave: (input) => store.write((writer) => writer.saveRow(services, serviceId, input)),
  });
  const { control } = editor.form;

  return (
    <EditorScreen title={title} editor={editor}>
      <Section title={t('services.detailsSection')}>
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={t('common.name')}
            placeholder={t('services.namePlaceholder')}
            autoFocus={!service}
          />
          <FieldRow>
            <FormAmountField fill control={control} name="price" label={t('common.price')} />
            <FormSelectField
              fill
              control={control}
              name="currency"
              label={t('common.currency')}
              options={CURRENCY_OPTIONS}
            />
          </FieldRow>
        </Card>
      </Section>
      <Section title={t('services.calendarSection')}>
        <Card>
          <FormTextField
            control={control}
            name="duration_min"
            label={t('common.duration.label')}
            suffix={t('common.duration.unit')}
            inputMode="numeric"
            selectTextOnFocus
          />
          <Controller
            control={control}
            name="color"
            render={({ field }) => <ColorPicker value={field.value} onChange={field.onChange} />}
          />
        </Card>
      </Section>
      <Section title={t('stock.materials.title')}>
        <Card>
          <Text color="secondaryText">{t('stock.materials.hint')}</Text>
          <MaterialFields />
        </Card>
      </Section>
      {service && (
        <ArchiveActions
          table={services}
          row={service}
          hasHistory={hasServiceHistory}
          onRemoved={editor.close}
        />
      )}
    </EditorScreen>
  );
}
