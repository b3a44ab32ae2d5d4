import { difference, pick, union, uniq } from 'es-toolkit';

import { MAX_PHONE_COUNT } from '@/lib/clients/client-form';
import { parsePhone } from '@/lib/clients/phone';
import type { SharedFields } from '@/lib/db/schema/contacts';
import { isEmailAddress, MAX_NAME_LENGTH } from '@/lib/forms/fields';
import type { ContactValues } from '@/lib/ports/address-book';

export function pickSharedFields(client: SharedFields): SharedFields {
  return pick(client, ['name', 'phones', 'email', 'birthday']);
}

/** Returns values that are valid for a client, except that the name may be empty. */
export function toSharedFields(contact: ContactValues, region: string): SharedFields {
  const phones = uniq(contact.phones.flatMap((phone) => parsePhone(phone, region) ?? []));
  const name = contact.name.replace(/[\s\0]+/g, ' ').trim();
  return {
    name: [...name].slice(0, MAX_NAME_LENGTH).join(''),
    phones: phones.slice(0, MAX_PHONE_COUNT),
    email: contact.emails.map((email) => email.trim()).find(isEmailAddress) ?? null,
    birthday: contact.birthday,
  };
}

export function toContactValues({ name, phones, email, birthday }: SharedFields): ContactValues {
  return { name, phones, emails: email ? [email] : [], birthday };
}

function mergePhones(target: string[], before: string[], after: string[]): string[] {
  const removedPhones = difference(before, after);
  const addedPhones = difference(after, before);
  // A corrected number keeps its position, because reminders go to the first one.
  const phones = target.flatMap((phone) => (removedPhones.includes(phone) ? addedPhones : phone));
  return union(phones, addedPhones).slice(0, MAX_PHONE_COUNT);
}

/** Applies to `target` what changed from `before` to `after`, and keeps its other values. */
export function mergeChanges(
  target: SharedFields,
  before: SharedFields,
  after: SharedFields,
): SharedFields {
  const mergeValue = <Key extends keyof SharedFields>(key: Key): SharedFields[Key] =>
    before[key] === after[key] ? target[key] : after[key];
  return {
    name: mergeValue('name') || target.name,
    phones: mergePhones(target.phones, before.phones, after.phones),
    email: mergeValue('email'),
    birthday: mergeValue('birthday'),
  };
}
