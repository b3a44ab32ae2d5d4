import type { AxiosInstance } from 'axios';

import type { AddressBook, Contact, ContactChanges, Progress } from '@/lib/ports/address-book';

import { GoogleApiError, hasGoogleStatus } from './errors';
import { buildChangedFields, type Person, PERSON_FIELDS, toContact } from './person';

const PAGE_SIZE = 1000;

/** Without `sources`, responses mix in values from people's profiles, which cannot be written. */
const READ_PARAMETERS = { personFields: PERSON_FIELDS, sources: 'READ_SOURCE_TYPE_CONTACT' };

interface ConnectionsPage {
  connections?: Person[];
  totalItems?: number;
  nextPageToken?: string;
  nextSyncToken?: string;
}

async function listConnections(
  client: AxiosInstance,
  syncParameters: { requestSyncToken?: boolean; syncToken?: string | null },
  onProgress?: (progress: Progress) => void,
): Promise<ContactChanges> {
  const contacts: Contact[] = [];
  let page: ConnectionsPage = {};
  do {
    const params = {
      ...READ_PARAMETERS,
      ...syncParameters,
      pageSize: PAGE_SIZE,
      pageToken: page.nextPageToken,
    };
    page = (await client.get<ConnectionsPage>('/v1/people/me/connections', { params })).data;
    const { connections = [], totalItems = 0 } = page;
    contacts.push(...connections.filter((person) => !person.metadata?.deleted).map(toContact));
    onProgress?.({ doneCount: contacts.length, totalCount: totalItems });
  } while (page.nextPageToken);
  return { contacts, isComplete: !syncParameters.syncToken, syncToken: page.nextSyncToken ?? null };
}

async function findPerson(client: AxiosInstance, resourceName: string): Promise<Person | null> {
  try {
    return (await client.get<Person>(`/v1/${resourceName}`, { params: READ_PARAMETERS })).data;
  } catch (error) {
    if (hasGoogleStatus(error, 404)) return null;
    throw error;
  }
}

/** A token expires after seven days, and is invalid once the owner connects another account. */
function isSyncTokenRefusal(error: unknown): boolean {
  const reasons = error instanceof GoogleApiError ? error.reasons : [];
  return reasons.includes('EXPIRED_SYNC_TOKEN') || reasons.includes('INVALID_ARGUMENT');
}

/** `client` is authorized for the People API. */
export function createGoogleAddressBook(client: AxiosInstance): AddressBook {
  return {
    listContacts: async (onProgress) => (await listConnections(client, {}, onProgress)).contacts,

    async listChanges(syncToken) {
      try {
        return await listConnections(client, { requestSyncToken: true, syncToken });
      } catch (error) {
        if (!syncToken || !isSyncTokenRefusal(error)) throw error;
        return listConnections(client, { requestSyncToken: true });
      }
    },

    async createContact({ name, phones, emails, birthday }) {
      const fields = buildChangedFields(
        {},
        {
          name,
          birthday,
          phones: { added: phones, removed: [] },
          emails: { added: emails, removed: [] },
        },
      );
      const { data } = await client.post<Person>('/v1/people:createContact', fields, {
        params: READ_PARAMETERS,
      });
      return data.resourceName;
    },

    async updateContact(resourceName, patch) {
      const person = await findPerson(client, resourceName);
      if (!person) return;
      const fields = buildChangedFields(person, patch);
      const updatePersonFields = Object.keys(fields).join(',');
      if (!updatePersonFields) return;
      // With the etags, Google refuses the update when the contact has changed since the read.
      const body = { ...fields, etag: person.etag, metadata: person.metadata };
      await client.patch(`/v1/${resourceName}:updateContact`, body, {
        params: { updatePersonFields },
      });
    },
  };
}
