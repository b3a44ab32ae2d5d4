import type { ContactSource } from '@/lib/db/schema/contacts';
import { createGoogleAddressBook } from '@/lib/google/address-book';
import { createGoogleClient } from '@/lib/google/client';
import { getGoogleStatus } from '@/lib/google/connection';
import type { AddressBook } from '@/lib/ports/address-book';
import type { Workspace } from '@/lib/workspace/types';

export const CONTACT_SOURCES: ContactSource[] = ['phone', 'google'];

export function getAddressBook(workspace: Workspace, source: ContactSource): AddressBook {
  const { googlePeopleUrl, phoneContacts } = workspace.ports;
  if (source === 'phone') return phoneContacts;
  return createGoogleAddressBook(createGoogleClient(workspace, googlePeopleUrl));
}

export async function hasSourceAccess(
  workspace: Workspace,
  source: ContactSource,
): Promise<boolean> {
  if (source === 'google') return getGoogleStatus(workspace, 'contacts') === 'connected';
  return (await workspace.ports.phoneContacts.permission.getStatus()) === 'granted';
}
