import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type BannerProps, InlineNotice } from '@/components/ui/banner';
import { useDuplicateClient } from '@/hooks/clients/use-duplicate-client';
import { useFormatter } from '@/hooks/use-formatter';
import type { ClientFormValues, ClientInput } from '@/lib/clients/client-form';
import { parsePhone } from '@/lib/clients/phone';
import type { Client } from '@/lib/db/schema/clients';

interface DuplicateNoticeProps extends Pick<BannerProps, 'action'> {
  duplicate: Client;
}

export function DuplicateNotice({ duplicate, action }: DuplicateNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { formatPhone } = useFormatter();
  const [address = duplicate.email] = duplicate.phones.map(formatPhone);
  const details = [duplicate.name, address, duplicate.archived && t('common.archived')];
  return (
    <InlineNotice
      icon="account-multiple-outline"
      title={t('clients.possibleDuplicate')}
      message={compact(details).join(' · ')}
      action={action}
    />
  );
}

interface FormDuplicateNoticeProps {
  control: Control<ClientFormValues, unknown, ClientInput>;
  clientId?: string;
}

export function FormDuplicateNotice({
  control,
  clientId,
}: FormDuplicateNoticeProps): ReactElement | null {
  const { region } = useFormatter();
  const [name, phoneFields, email] = useWatch({ control, name: ['name', 'phones', 'email'] });
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const phones = phoneFields.flatMap(({ text }) => parsePhone(text, region) ?? []);
  const duplicate = useDuplicateClient({ name, phones, email: email.trim() }, clientId);
  // While the form closes, a new client would match its own saved row.
  if (!duplicate || isSubmitting || isSubmitSuccessful) return null;
  return <DuplicateNotice duplicate={duplicate} />;
}
