import type { ComposerResult, SmsComposer } from '@/lib/ports/sms-composer';

export class FakeSmsComposer implements SmsComposer {
  result: ComposerResult = 'opened';
  readonly drafts: { phone: string; text: string }[] = [];

  async open(phone: string, text: string): Promise<ComposerResult> {
    this.drafts.push({ phone, text });
    return this.result;
  }
}
