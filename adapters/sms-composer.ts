import * as SMS from 'expo-sms';

import type { SmsComposer } from '@/lib/ports/sms-composer';

export const smsComposer: SmsComposer = {
  async open(phone, text) {
    if (!(await SMS.isAvailableAsync())) return 'unavailable';
    const { result } = await SMS.sendSMSAsync(phone, text);
    return result === 'cancelled' ? 'cancelled' : 'opened';
  },
};
