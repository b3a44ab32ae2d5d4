import type { Client } from '@/lib/db/schema/clients';
import type { Message } from '@/lib/db/schema/messaging';

export type Channel = Message['channel'];

export const CHANNELS: Channel[] = ['sms', 'whatsapp', 'viber', 'telegram', 'email'];

/** Returns an E.164 phone, a Telegram username or an email address. */
export function findChannelAddress(client: Client, channel: Channel): string | null {
  if (channel === 'email') return client.email;
  const [phone = null] = client.phones;
  return channel === 'telegram' ? (client.telegram_username ?? phone) : phone;
}

export function buildEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

/**
 * Uses each app's own scheme, which fails to open when the app is missing. An HTTPS link would
 * open the browser instead, and the message would be logged.
 */
export function buildMessageUrl(
  channel: Exclude<Channel, 'sms'>,
  address: string,
  text: string,
): string {
  const encodedText = encodeURIComponent(text);
  const recipient = encodeURIComponent(address.replace(/^\+/, ''));
  switch (channel) {
    case 'whatsapp':
      return `whatsapp://send?phone=${recipient}&text=${encodedText}`;
    case 'viber':
      return `viber://chat?number=%2B${recipient}&draft=${encodedText}`;
    case 'telegram': {
      const parameter = address.startsWith('+') ? 'phone' : 'domain';
      return `tg://resolve?${parameter}=${recipient}&text=${encodedText}`;
    }
    case 'email':
      // RFC 6068 requires CRLF line breaks.
      return `${buildEmailUrl(address)}?body=${encodeURIComponent(text.replace(/\r?\n/g, '\r\n'))}`;
  }
}
