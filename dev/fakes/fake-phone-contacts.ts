import { applyContactPatch } from '@/lib/contacts/contact-patch';
import type {
  Contact,
  ContactChanges,
  ContactPatch,
  ContactValues,
  PhoneContacts,
} from '@/lib/ports/address-book';

import { FakePermission } from './fake-permission';

const SAMPLE_PHONES_BY_NAME = {
  'Amelia Stone': '(202) 555-0161',
  'Ana Torres': '(202) 555-0110',
  'Bruno Carvalho': '(202) 555-0162',
  'Céline Marchand': '+44 20 7946 0163',
  'Dev Patel': '(202) 555-0164',
  'Freya Olsen': '(202) 555-0165',
};

export class FakePhoneContacts implements PhoneContacts {
  readonly permission = new FakePermission();
  contacts: Contact[] = Object.entries(SAMPLE_PHONES_BY_NAME).map(([name, phone]) => ({
    id: name,
    name,
    phones: [phone],
    emails: [],
    birthday: null,
  }));
  /** The contacts that limited access hides. */
  unsharedContacts: Contact[] = [];

  async hasLimitedAccess(): Promise<boolean> {
    return this.unsharedContacts.length > 0;
  }

  async extendLimitedAccess(): Promise<void> {
    this.contacts.push(...this.unsharedContacts.splice(0));
  }

  async listContacts(): Promise<Contact[]> {
    return [...this.contacts];
  }

  async listChanges(): Promise<ContactChanges> {
    return { contacts: await this.listContacts(), isComplete: true, syncToken: null };
  }

  async createContact(values: ContactValues): Promise<string> {
    const id = crypto.randomUUID();
    this.contacts.push({ ...values, id });
    return id;
  }

  async updateContact(id: string, patch: ContactPatch): Promise<void> {
    this.contacts = this.contacts.map((contact) =>
      contact.id === id ? applyContactPatch(contact, patch) : contact,
    );
  }
}
