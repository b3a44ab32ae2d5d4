import { isEqual, omit, pickBy } from 'es-toolkit';

import { type BirthdayParts, buildBirthday, splitBirthday } from '@/lib/clients/birthday';
import { joinName, splitName } from '@/lib/contacts/contact-name';
import { applyListPatch } from '@/lib/contacts/contact-patch';
import type { Contact, ContactPatch, ListPatch } from '@/lib/ports/address-book';

interface Address {
  value?: string;
  type?: string;
  /** A phone number in E.164. Output only. */
  canonicalForm?: string;
}

interface Name {
  givenName?: string;
  middleName?: string;
  familyName?: string;
  unstructuredName?: string;
}

interface WritableFields {
  names?: Name[];
  phoneNumbers?: Address[];
  emailAddresses?: Address[];
  birthdays?: { date?: BirthdayParts }[];
}

/** The parts of the People API's Person resource that the app uses. */
export interface Person extends WritableFields {
  resourceName: string;
  etag: string;
  metadata?: { deleted?: boolean; previousResourceNames?: string[] };
  organizations?: { name?: string }[];
}

export const PERSON_FIELDS = 'names,phoneNumbers,emailAddresses,birthdays,organizations,metadata';

const getAddressValue = (address: Address): string | undefined =>
  address.canonicalForm ?? address.value;

function listAddressValues(addresses: Address[] = []): string[] {
  return addresses.flatMap((address) => getAddressValue(address) ?? []);
}

function patchAddresses(addresses: Address[] = [], patch: ListPatch): Address[] {
  return applyListPatch(addresses, patch, getAddressValue, (value, replacedAddress) => ({
    value,
    type: replacedAddress?.type,
  }));
}

export function toContact(person: Person): Contact {
  const birthDate = person.birthdays?.[0]?.date;
  const previousIds = person.metadata?.previousResourceNames;
  return {
    id: person.resourceName,
    ...(previousIds && { previousIds }),
    name: joinName(person.names?.[0] ?? {}) || (person.organizations?.[0]?.name ?? ''),
    phones: listAddressValues(person.phoneNumbers),
    emails: listAddressValues(person.emailAddresses),
    birthday: birthDate ? buildBirthday(birthDate) : null,
  };
}

/** Returns each field that `patch` changes, in full, because an update replaces a whole field. */
export function buildChangedFields(person: WritableFields, patch: ContactPatch): WritableFields {
  const fields: WritableFields = {
    phoneNumbers: patchAddresses(person.phoneNumbers, patch.phones),
    emailAddresses: patchAddresses(person.emailAddresses, patch.emails),
  };
  if (patch.name !== undefined) {
    const [name = {}] = person.names ?? [];
    fields.names = [{ ...omit(name, ['unstructuredName']), ...splitName(patch.name) }];
  }
  if (patch.birthday !== undefined) {
    fields.birthdays = patch.birthday ? [{ date: splitBirthday(patch.birthday) }] : [];
  }
  return pickBy(fields, (value, field) => !isEqual(value, person[field] ?? []));
}
