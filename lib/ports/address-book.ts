import type { Permission } from './permission';

export interface ContactValues {
  name: string;
  /** As the address book stores them, in any format. */
  phones: string[];
  emails: string[];
  /** `YYYY-MM-DD` or `--MM-DD`. */
  birthday: string | null;
}

export interface Contact extends ContactValues {
  id: string;
  previousIds?: string[];
}

export interface ListPatch {
  added: string[];
  removed: string[];
}

/** Whatever a patch does not name stays unchanged in the contact. */
export interface ContactPatch {
  name?: string;
  birthday?: string | null;
  phones: ListPatch;
  emails: ListPatch;
}

export interface ContactChanges {
  contacts: Contact[];
  /** Whether `contacts` is the whole address book, and not only what changed. */
  isComplete: boolean;
  syncToken: string | null;
}

export interface Progress {
  doneCount: number;
  totalCount: number;
}

export interface AddressBook {
  listContacts(onProgress?: (progress: Progress) => void): Promise<Contact[]>;
  /** Omits deleted contacts. */
  listChanges(syncToken: string | null): Promise<ContactChanges>;
  /** Resolves to the new contact's id. */
  createContact(values: ContactValues): Promise<string>;
  /** Does nothing when the contact no longer exists. */
  updateContact(id: string, patch: ContactPatch): Promise<void>;
}

export interface PhoneContacts extends AddressBook {
  permission: Permission;
  /** Whether iOS shares only the contacts that the owner selected. */
  hasLimitedAccess(): Promise<boolean>;
  /** Opens the system's picker, in which the owner shares more contacts. */
  extendLimitedAccess(): Promise<void>;
}
