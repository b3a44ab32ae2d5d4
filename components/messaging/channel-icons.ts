import type { IconName } from '@/components/ui/icon';
import type { Channel } from '@/lib/messaging/channels';

export const CHANNEL_ICONS: Record<Channel, IconName> = {
  sms: 'message-text-outline',
  whatsapp: 'whatsapp',
  viber: 'phone-message-outline',
  telegram: 'send-outline',
  email: 'email-outline',
};
