import { compact, difference, zip } from 'es-toolkit';

import { parsePhone } from '@/lib/clients/phone';
import type { SharedFields } from '@/lib/db/schema/contacts';
import type { Contact, ContactPatch, ListPatch } from '@/lib/ports/address-book';

/** Without `entry` an edit adds a value, and without `value` it deletes the entry. */
interface ListEdit<Entry> {
  entry?: Entry;
  value?: string;
}

function buildListPatch(
  storedValues: string[],
  before: string[],
  after: string[],
  normalizeValue: (value: string) => string | null,
): ListPatch {
  const isIn = (values: string[], value: string): boolean =>
    values.map(normalizeValue).includes(normalizeValue(value));
  return {
    added: after.filter((value) => !isIn(before, value) && !isIn(storedValues, value)),
    removed: storedValues.filter((value) => isIn(before, value) && !isIn(after, value)),
  };
}

/** Returns the patch that repeats a client's change from `before` to `after` in `contact`. */
export function buildContactPatch(
  contact: Contact,
  before: SharedFields,
  after: SharedFields,
  region: string,
): ContactPatch {
  const normalizePhone = (phone: string): string | null => parsePhone(phone, region);
  const normalizeEmail = (email: string): string => email.trim().toLowerCase();
  return {
    name: before.name === after.name ? undefined : after.name,
    birthday: before.birthday === after.birthday ? undefined : after.birthday,
    phones: buildListPatch(contact.phones, before.phones, after.phones, normalizePhone),
    emails: buildListPatch(
      contact.emails,
      compact([before.email]),
      compact([after.email]),
      normalizeEmail,
    ),
  };
}

/** Pairs removed entries with added values, so that a corrected value keeps its label. */
export function planListEdits<Entry>(
  entries: Entry[],
  getValue: (entry: Entry) => string | undefined,
  patch: ListPatch,
): ListEdit<Entry>[] {
  const removedEntries = entries.filter((entry) => patch.removed.includes(getValue(entry) ?? ''));
  const addedValues = difference(patch.added, entries.map(getValue));
  return zip(removedEntries, addedValues).map(([entry, value]) => ({ entry, value }));
}

export function applyListPatch<Entry>(
  entries: Entry[],
  patch: ListPatch,
  getValue: (entry: Entry) => string | undefined,
  buildEntry: (value: string, replacedEntry?: Entry) => Entry,
): Entry[] {
  const patchedEntries = [...entries];
  for (const { entry, value } of planListEdits(entries, getValue, patch)) {
    const index = entry ? patchedEntries.indexOf(entry) : patchedEntries.length;
    if (value) patchedEntries[index] = buildEntry(value, entry);
    else patchedEntries.splice(index, 1);
  }
  return patchedEntries;
}

export function applyContactPatch(contact: Contact, patch: ContactPatch): Contact {
  const { name = contact.name, birthday = contact.birthday } = patch;
  return {
    ...contact,
    name,
    birthday,
    phones: applyListPatch(contact.phones, patch.phones, String, String),
    emails: applyListPatch(contact.emails, patch.emails, String, String),
  };
}
