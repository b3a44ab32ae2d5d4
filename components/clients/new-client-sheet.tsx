import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { FormTextField } from '@/components/ui/text-field';
import { useSaveForm } from '@/hooks/forms/use-save-form';
import { useProfile } from '@/hooks/use-profile';
import { useWorkspace } from '@/hooks/use-workspace';
import {
  buildClientFormValues,
  createClientSchema,
  parseNameOrPhone,
} from '@/lib/clients/client-form';
import { type Client, clients } from '@/lib/db/schema/clients';

import { FormDuplicateNotice } from './duplicate-notice';

interface NewClientSheetProps {
  nameOrPhone: string;
  onCreate: (client: Client) => void;
  onDismiss: () => void;
}

/** Creates a client from a name and a phone, without leaving the current editor. */
export function NewClientSheet({
  nameOrPhone,
  onCreate,
  onDismiss,
}: NewClientSheetProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { region } = useProfile();
  const { form, save, isSaving } = useSaveForm({
    schema: createClientSchema(region),
    defaultValues: buildClientFormValues(parseNameOrPhone(nameOrPhone, region), region),
    onSave: async (input) =>
      onCreate(await store.write((writer) => writer.insertRow(clients, input))),
  });

  return (
    <Sheet title={t('clients.newTitle')} onDismiss={onDismiss}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        autoFocus
      />
      <FormTextField
        control={form.control}
        name="phones.0.text"
        label={t('clients.phone', { count: 1 })}
        inputMode="tel"
      />
      <FormDuplicateNotice control={form.control} />
      <Button label={t('clients.add')} disabled={isSaving} onPress={save} />
    </Sheet>
  );
}
