import { messages } from '@/lib/db/schema/messaging';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { t } from '@/lib/i18n';
import type { Ports } from '@/lib/ports';
import type { ComposerResult } from '@/lib/ports/sms-composer';
import { insertSelfServiceLink } from '@/lib/reminders/insert-link';
import type { Workspace } from '@/lib/workspace/types';

import { buildMessageUrl, type Channel, findChannelAddress } from './channels';
import type { MessageContext } from './queries';

interface HandMessage extends MessageContext {
  channel: Channel;
  text: string;
}

async function openComposer(
  { smsComposer, systemActions }: Ports,
  { channel, text }: HandMessage,
  address: string,
): Promise<ComposerResult> {
  if (channel === 'sms') return smsComposer.open(address, text);
  // Viber does not document the draft parameter, so the owner may have to paste the text.
  if (channel === 'viber') await systemActions.copyText(text);
  return systemActions.openUrl(buildMessageUrl(channel, address, text)).then(
    () => 'opened',
    () => 'unavailable',
  );
}

/** Opens the channel's app and logs the message. Resolves to false when the owner cancels. */
export async function sendHandMessage(
  workspace: Workspace,
  message: HandMessage,
): Promise<boolean> {
  const { ports, store } = workspace;
  const { client, appointment, channel } = message;
  const address = findChannelAddress(client, channel);
  if (!address) {
    throw new UserFacingError(t(`messaging.missingAddress.${channel}`, { name: client.name }));
  }

  const text = await insertSelfServiceLink(workspace, message, message.text);
  const result = await openComposer(ports, { ...message, text }, address);
  if (result === 'unavailable') throw new UserFacingError(t(`messaging.missingApp.${channel}`));
  if (result === 'cancelled') return false;

  const row = { client_id: client.id, appointment_id: appointment?.id, channel, body: text };
  await store.write((writer) => writer.insertRow(messages, row));
  return true;
}
