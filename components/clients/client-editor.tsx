import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EditorScreen } from '@/components/ui/editor-screen';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { FormTextField } from '@/components/ui/text-field';
import { useEditorForm } from '@/hooks/forms/use-editor-form';
import { useProfile } from '@/hooks/use-profile';
import { useWorkspace } from '@/hooks/use-workspace';
import {
  buildClientFormValues,
  createClientSchema,
  MAX_PHONE_COUNT,
} from '@/lib/clients/client-form';
import { saveClient } from '@/lib/clients/save-client';
import { type Client, clients } from '@/lib/db/schema/clients';

import { BirthdayFields } from './birthday-fields';
import { FormDuplicateNotice } from './duplicate-notice';

interface ClientEditorProps {
  title: string;
  clientId: string | undefined;
  initialValues: Partial<Client>;
}

export function ClientEditor({ title, clientId, initialValues }: ClientEditorProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { region } = useProfile();
  const editor = useEditorForm({
    schema: createClientSchema(region),
    defaultValues: buildClientFormValues(initialValues, region),
    editedRow: { table: clients, id: clientId },
    onSave: (input) => store.write((writer) => saveClient(writer, input, clientId)),
  });
  const { control } = editor.form;
  const phones = useFieldArray({ control, name: 'phones' });

  return (
    <EditorScreen title={title} editor={editor}>
      <Section title={t('clients.contactSection')}>
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={t('common.name')}
            autoCapitalize="words"
            autoFocus={!clientId}
          />
          {phones.fields.map((phone, index) => (
            <FormTextField
              key={phone.id}
              control={control}
              name={`phones.${index}.text`}
              label={t('clients.phone', { count: index + 1 })}
              inputMode="tel"
            />
          ))}
          <Row>
            <Button
              variant="text"
              compact
              icon="plus"
              label={t('clients.addPhone')}
              disabled={phones.fields.length >= MAX_PHONE_COUNT}
              onPress={() => phones.append({ text: '' })}
            />
          </Row>
          <FormTextField
            control={control}
            name="email"
            label={t('clients.email')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name="telegram_username"
            label={t('clients.telegramUsername')}
            icon="at"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <FormDuplicateNotice control={control} clientId={clientId} />
        </Card>
      </Section>
      <Section title={t('clients.birthday.title')}>
        <Card>
          <BirthdayFields />
        </Card>
      </Section>
      <Section title={t('common.details')}>
        <Card>
          <FormTextField control={control} name="note" label={t('common.note')} multiline />
        </Card>
      </Section>
    </EditorScreen>
  );
}
