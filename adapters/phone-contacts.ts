import {
  Contact as NativeContact,
  ContactField,
  ContactsSortOrder,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-contacts';

import { joinName, splitName } from '@/lib/contacts/contact-name';
import { planListEdits } from '@/lib/contacts/contact-patch';
import type { Contact, ContactPatch, PhoneContacts } from '@/lib/ports/address-book';

import { type BirthdayStorage, getBirthdayStorage } from './phone-contact-birthday';

const PAGE_SIZE = 500;

const FIELDS = [
  ContactField.GIVEN_NAME,
  ContactField.MIDDLE_NAME,
  ContactField.FAMILY_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
] as const;

async function readContacts(
  offset: number,
  limit: number,
  birthdayStorage?: BirthdayStorage,
): Promise<Contact[]> {
  const birthdayFields = birthdayStorage ? [birthdayStorage.field] : [];
  const page = await NativeContact.getAllDetails([...FIELDS, ...birthdayFields], {
    offset,
    limit,
    sortOrder: ContactsSortOrder.GivenName,
  });
  return page.map((details) => ({
    id: details.id,
    name: joinName(details) || (details.company ?? ''),
    phones: details.phones.flatMap(({ number }) => number ?? []),
    emails: details.emails.flatMap(({ address }) => address ?? []),
    birthday: birthdayStorage?.read(details) ?? null,
  }));
}

/**
 * Android stores dates as free text, and expo-contacts rejects a whole page for one that is not in
 * ISO format. Bisection finds that contact, which is then read without its birthday.
 */
async function readPage(offset: number, limit: number): Promise<Contact[]> {
  try {
    return await readContacts(offset, limit, getBirthdayStorage());
  } catch {
    if (limit === 1) return readContacts(offset, limit);
    const halfLimit = Math.floor(limit / 2);
    const firstHalf = await readPage(offset, halfLimit);
    return [...firstHalf, ...(await readPage(offset + halfLimit, limit - halfLimit))];
  }
}

/** Edits single entries, because `patch` would replace a whole list. */
async function applyPatch(contact: NativeContact, patch: ContactPatch): Promise<void> {
  const { phones, emails } = await contact.getDetails([ContactField.PHONES, ContactField.EMAILS]);
  if (patch.name !== undefined) await contact.patch(splitName(patch.name));
  if (patch.birthday !== undefined) await getBirthdayStorage().write(contact, patch.birthday);

  for (const { entry, value } of planListEdits(phones, (phone) => phone.number, patch.phones)) {
    if (!entry) await contact.addPhone({ label: 'mobile', number: value });
    else if (value) await contact.updatePhone({ ...entry, number: value });
    else await contact.deletePhone(entry);
  }
  for (const { entry, value } of planListEdits(emails, (email) => email.address, patch.emails)) {
    if (!entry) await contact.addEmail({ label: 'other', address: value });
    else if (value) await contact.updateEmail({ ...entry, address: value });
    else await contact.deleteEmail(entry);
  }
}

function isContactMissing(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_CONTACT_NOT_FOUND';
}

export const phoneContacts: PhoneContacts = {
  permission: {
    getStatus: async () => (await getPermissionsAsync()).status,
    request: async () => (await requestPermissionsAsync()).status,
  },

  hasLimitedAccess: async () => (await getPermissionsAsync()).accessPrivileges === 'limited',

  async extendLimitedAccess() {
    await NativeContact.presentAccessPicker();
  },

  async listContacts(onProgress) {
    const totalCount = await NativeContact.getCount();
    const contacts: Contact[] = [];
    for (let offset = 0; offset < totalCount; offset += PAGE_SIZE) {
      contacts.push(...(await readPage(offset, Math.min(PAGE_SIZE, totalCount - offset))));
      onProgress?.({ doneCount: contacts.length, totalCount });
    }
    return contacts;
  },

  async listChanges() {
    return { contacts: await phoneContacts.listContacts(), isComplete: true, syncToken: null };
  },

  async createContact({ name, phones, emails, birthday }) {
    const contact = await NativeContact.create({
      ...splitName(name),
      phones: phones.map((number) => ({ label: 'mobile', number })),
      emails: emails.map((address) => ({ label: 'other', address })),
    });
    if (birthday) await getBirthdayStorage().write(contact, birthday);
    return contact.id;
  },

  async updateContact(id, patch) {
    try {
      await applyPatch(new NativeContact(id), patch);
    } catch (error) {
      if (!isContactMissing(error)) throw error;
    }
  },
};
