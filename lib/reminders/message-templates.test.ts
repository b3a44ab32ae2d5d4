import { range } from 'es-toolkit';

import { insertReminderSettings } from '@/dev/testing/reminder-factories';
import { openTestStore } from '@/dev/testing/test-store';

import { saveMessageTemplate } from './message-templates';
import { getReminderSettings } from './reminder-settings';

function buildTemplate(name: string) {
  return { name, text: 'Hi {client}' };
}

async function openStoreWithTemplates(names: string[]) {
  const store = await openTestStore();
  await insertReminderSettings(store, { message_templates: names.map(buildTemplate) });
  return store;
}

test('a renamed template keeps its position', async () => {
  const store = await openStoreWithTemplates(['Booked', 'Thanks']);

  await saveMessageTemplate(store, buildTemplate('Welcome'), 'Booked');

  const { message_templates } = await getReminderSettings(store.db);
  expect(message_templates.map(({ name }) => name)).toEqual(['Welcome', 'Thanks']);
});

test('a duplicate name is refused', async () => {
  const store = await openStoreWithTemplates(['Booked']);

  await expect(saveMessageTemplate(store, buildTemplate('Booked'))).rejects.toThrow('already have');
});

test('a 21st template is refused', async () => {
  const store = await openStoreWithTemplates(range(20).map(String));

  await expect(saveMessageTemplate(store, buildTemplate('Extra'))).rejects.toThrow('up to 20');
});
