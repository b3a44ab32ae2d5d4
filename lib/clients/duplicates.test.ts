import { insertRow } from '@/dev/testing/factories';
import { openTestStore } from '@/dev/testing/test-store';
import { clients } from '@/lib/db/schema/clients';

import { findDuplicateClient } from './duplicates';

const ZOE = { name: 'Zoë Müller', phones: ['+12025550101'], email: 'zoe@example.com' };

test.each([
  ['the same name and phone', true, { ...ZOE, name: 'zoe  MULLER', email: null }],
  ['the same name and email', true, { ...ZOE, phones: [], email: 'Zoe@Example.com' }],
  ['the same name and no address', true, { ...ZOE, phones: [], email: null }],
  ['the same name and another phone', false, { ...ZOE, phones: ['+12025550102'], email: null }],
  ['another name and the same addresses', false, { ...ZOE, name: 'Max Müller' }],
])('a person with %s is a duplicate: %s', async (_description, expected, identity) => {
  const store = await openTestStore();
  await insertRow(store, clients, ZOE);

  expect((await findDuplicateClient(store.db, identity)) !== null).toBe(expected);
});
