import { clients } from '@/lib/db/schema/clients';

import { hasEditableChanges } from './row-comparison';

const CLIENT = {
  id: 'ana',
  created_at: '2027-01-01T00:00:00.000Z',
  updated_at: '2027-01-01T00:00:00.000Z',
  phones: ['+12025550100'],
};

test('a changed field is an editable change', () => {
  expect(hasEditableChanges(clients, CLIENT, { ...CLIENT, phones: [] })).toBe(true);
});

test.each([
  { updated_at: '2027-01-02T00:00:00.000Z' },
  { archived: true },
  { telegram_chat_id: '42' },
  { last_visit_at: '2027-01-02T00:00:00.000Z' },
])('%j is not an editable change', (changes) => {
  expect(hasEditableChanges(clients, CLIENT, { ...CLIENT, ...changes })).toBe(false);
});
