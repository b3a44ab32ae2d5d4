import { uniq } from 'es-toolkit';
import { z } from 'zod';

import type { Client } from '@/lib/db/schema/clients';
import { isEmailAddress, nameField, noteField } from '@/lib/forms/fields';
import { t } from '@/lib/i18n';

import { formatPhone, parsePhone } from './phone';

export const MAX_PHONE_COUNT = 20;

export interface ClientFormValues {
  name: string;
  phones: { text: string }[];
  email: string;
  note: string;
}

export type ClientInput = Pick<Client, 'name' | 'phones' | 'email' | 'note'>;

export function buildClientFormValues(client: Partial<Client>, region: string): ClientFormValues {
  const phones = (client.phones ?? []).map((phone) => ({ text: formatPhone(phone, region) }));
  return {
    name: client.name ?? '',
    phones: phones.length > 0 ? phones : [{ text: '' }],
    email: client.email ?? '',
    note: client.note ?? '',
  };
}

export function createClientSchema(region: string): z.ZodType<ClientInput, ClientFormValues> {
  const phoneText = z
    .string()
    .trim()
    .refine((text) => text === '' || parsePhone(text, region), t('validation.phone'));
  return z.object({
    name: nameField,
    phones: z
      .array(z.object({ text: phoneText }))
      .transform((phones) => uniq(phones.flatMap(({ text }) => parsePhone(text, region) ?? []))),
    email: z
      .string()
      .trim()
      .refine((text) => text === '' || isEmailAddress(text), t('validation.email'))
      .transform((text) => text || null),
    note: noteField,
  });
}
