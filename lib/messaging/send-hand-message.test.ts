import { insertRow } from '@/dev/testing/factories';
import { openTestWorkspace, type TestWorkspace } from '@/dev/testing/test-workspace';
import { type Client, clients } from '@/lib/db/schema/clients';
import { messages } from '@/lib/db/schema/messaging';

import type { Channel } from './channels';
import { sendHandMessage } from './send-hand-message';

const TEXT = 'A & B #1 +2\n💇';
const ENCODED_TEXT = 'A%20%26%20B%20%231%20%2B2%0A%F0%9F%92%87';
let workspace: TestWorkspace;

beforeEach(async () => {
  workspace = await openTestWorkspace();
});

async function sendMessage(channel: Channel, overrides: Partial<Client> = {}) {
  const values = {
    name: 'Ana',
    phones: ['+12025550101'],
    email: 'ana+hair@example.com',
    ...overrides,
  };
  const client = await insertRow(workspace.store, clients, values);
  return sendHandMessage(workspace, { client, channel, text: TEXT });
}

const listMessages = () => workspace.store.db.select().from(messages);

test.each<[Channel, string]>([
  ['whatsapp', `whatsapp://send?phone=12025550101&text=${ENCODED_TEXT}`],
  ['viber', `viber://chat?number=%2B12025550101&draft=${ENCODED_TEXT}`],
  ['telegram', `tg://resolve?phone=12025550101&text=${ENCODED_TEXT}`],
  ['email', `mailto:ana%2Bhair@example.com?body=${ENCODED_TEXT.replace('%0A', '%0D%0A')}`],
])('%s opens with the text intact', async (channel, expectedUrl) => {
  await sendMessage(channel);

  expect(workspace.ports.systemActions.openedUrls).toEqual([expectedUrl]);
});

test('SMS opens the composer with the text intact', async () => {
  await sendMessage('sms');

  expect(workspace.ports.smsComposer.drafts).toEqual([{ phone: '+12025550101', text: TEXT }]);
});

test('Telegram prefers the username to the phone', async () => {
  await sendMessage('telegram', { telegram_username: 'ana_t' });

  expect(workspace.ports.systemActions.openedUrls[0]).toContain('tg://resolve?domain=ana_t&');
});

test('Viber also copies the text', async () => {
  await sendMessage('viber');

  expect(workspace.ports.systemActions.clipboardText).toBe(TEXT);
});

test('an opened message is logged', async () => {
  await sendMessage('whatsapp');

  expect(await listMessages()).toMatchObject([
    { body: TEXT, status: 'opened_external', auto: false },
  ]);
});

test('a missing address is explained and logs nothing', async () => {
  await expect(sendMessage('email', { email: null })).rejects.toThrow(
    'Add an email address for Ana',
  );
  expect(await listMessages()).toEqual([]);
});

test('a missing app is explained and logs nothing', async () => {
  workspace.ports.systemActions.unhandledUrlPrefixes.push('whatsapp:');

  await expect(sendMessage('whatsapp')).rejects.toThrow('WhatsApp isn’t installed');
  expect(await listMessages()).toEqual([]);
});

test('a cancelled SMS logs nothing', async () => {
  workspace.ports.smsComposer.result = 'cancelled';

  await sendMessage('sms');

  expect(await listMessages()).toEqual([]);
});
