import { type Contact, type ContactDetails, ContactField } from 'expo-contacts';
import { Platform } from 'react-native';

import { buildBirthday, splitBirthday } from '@/lib/clients/birthday';

export interface BirthdayStorage {
  field: ContactField.BIRTHDAY | ContactField.DATES;
  read(details: Pick<ContactDetails, 'birthday' | 'dates'>): string | null;
  write(contact: Contact, birthday: string | null): Promise<void>;
}

const ANDROID_LABEL = 'birthday';

const iosStorage: BirthdayStorage = {
  field: ContactField.BIRTHDAY,
  read: ({ birthday }) => (birthday ? buildBirthday(birthday) : null),
  async write(contact, birthday) {
    await contact.setBirthday(birthday ? splitBirthday(birthday) : null);
  },
};

const androidStorage: BirthdayStorage = {
  field: ContactField.DATES,
  read({ dates }) {
    const date = dates.find(({ label }) => label === ANDROID_LABEL)?.date;
    return date ? buildBirthday(date) : null;
  },
  async write(contact, birthday) {
    const entry = (await contact.getDates()).find(({ label }) => label === ANDROID_LABEL);
    if (birthday) await contact.addDate({ label: ANDROID_LABEL, date: splitBirthday(birthday) });
    if (entry) await contact.deleteDate(entry);
  },
};

/** Android keeps a birthday among the labelled dates, and rejects ContactField.BIRTHDAY. */
export function getBirthdayStorage(): BirthdayStorage {
  return Platform.OS === 'ios' ? iosStorage : androidStorage;
}
