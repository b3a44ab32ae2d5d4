import { uniq } from 'es-toolkit';
import { z } from 'zod';

import type { Client } from '@/lib/db/schema/clients';
import {
  createTextField,
  isEmailAddress,
  MAX_SHORT_TEXT_LENGTH,
  nameField,
  noteField,
} from '@/lib/forms/fields';
import { t } from '@/lib/i18n';
import { normalizeDigits } from '@/lib/money/decimal-text';

import { buildBirthday, MIN_BIRTH_YEAR, splitBirthday } from './birthday';
import { formatPhone, parsePhone } from './phone';

export const MAX_PHONE_COUNT = 20;

export interface ClientFormValues {
  name: string;
  phones: { text: string }[];
  email: string;
  telegram_username: string;
  /** `month` is 0 when none is chosen. */
  birthday: { month: number; day: string; year: string };
  note: string;
}

export type ClientInput = Pick<Client, keyof ClientFormValues>;

/** Turns the text of a search into the first field of a new client. */
export function parseNameOrPhone(text: string, region: string): Partial<Client> {
  const phone = parsePhone(text, region);
  return phone ? { phones: [phone] } : { name: text };
}

export function buildClientFormValues(client: Partial<Client>, region: string): ClientFormValues {
  const phones = (client.phones ?? []).map((phone) => ({ text: formatPhone(phone, region) }));
  const birthday = client.birthday ? splitBirthday(client.birthday) : undefined;
  return {
    name: client.name ?? '',
    phones: phones.length > 0 ? phones : [{ text: '' }],
    email: client.email ?? '',
    telegram_username: client.telegram_username ?? '',
    birthday: {
      month: birthday?.month ?? 0,
      day: String(birthday?.day ?? ''),
      year: String(birthday?.year ?? ''),
    },
    note: client.note ?? '',
  };
}

const telegramUsernameField = z
  .string()
  .trim()
  .transform((text) => text.replace(/^(@|(https?:\/\/)?t\.me\/)/i, ''))
  .refine((text) => /^([a-z]\w{3,31})?$/i.test(text), t('clients.invalidTelegramUsername'))
  .transform((text) => text || null);

const digitsField = z.string().trim().transform(normalizeDigits);

const birthYearField = digitsField.refine(
  (text) =>
    text === '' ||
    (/^\d{4}$/.test(text) &&
      Number(text) >= MIN_BIRTH_YEAR &&
      Number(text) <= new Date().getFullYear()),
  t('clients.birthday.invalidYear'),
);

const birthdayField = z
  .object({ month: z.number(), day: digitsField, year: birthYearField })
  .transform(({ month, day, year }, context) => {
    if (!month && !day && !year) return null;
    const birthday = buildBirthday({ year: Number(year), month, day: Number(day) });
    if (birthday) return birthday;
    context.addIssue(
      month
        ? { code: 'custom', path: ['day'], message: t('clients.birthday.invalidDay') }
        : { code: 'custom', path: ['month'], message: t('clients.birthday.monthRequired') },
    );
    return z.NEVER;
  });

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
    email: createTextField(MAX_SHORT_TEXT_LENGTH)
      .refine((text) => text === '' || isEmailAddress(text), t('validation.email'))
      .transform((text) => text || null),
    telegram_username: telegramUsernameField,
    birthday: birthdayField,
    note: noteField,
  });
}
