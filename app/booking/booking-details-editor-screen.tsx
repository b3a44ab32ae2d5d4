import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { EditorScreen } from '@/components/ui/editor-screen';
import { FormTextField } from '@/components/ui/text-field';
import { useEditorForm } from '@/hooks/forms/use-editor-form';
import { useProfile } from '@/hooks/use-profile';
import { useWorkspace } from '@/hooks/use-workspace';
import { pageDetailsSchema } from '@/lib/booking/page';
import { profiles } from '@/lib/db/schema/profiles';

export function BookingDetailsEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { id, business_name, business_address } = useProfile();
  const editor = useEditorForm({
    schema: pageDetailsSchema,
    defaultValues: { business_name, business_address },
    onSave: (details) => store.write((writer) => writer.updateRow(profiles, id, details)),
  });
  const { control } = editor.form;
  return (
    <EditorScreen title={t('booking.page.details')} editor={editor}>
      <Card>
        <FormTextField
          control={control}
          name="business_name"
          label={t('booking.page.businessName')}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="business_address"
          label={t('booking.page.address')}
          hint={t('booking.page.addressHint')}
          autoComplete="street-address"
        />
      </Card>
    </EditorScreen>
  );
}
