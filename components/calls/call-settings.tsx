import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { ScreenContent } from '@/components/ui/screen';
import { SwitchRow } from '@/components/ui/settings-row';
import { useCallFeature } from '@/hooks/calls/use-call-feature';
import { CALL_LOG_PICKER, CALLER_OVERLAY } from '@/lib/calls/call-features';
import type { PhoneCalls } from '@/lib/ports/phone-calls';

import { CallPermissionBanner } from './call-permission-banner';
import { CallPermissionList } from './call-permission-list';

export function CallSettings({ phoneCalls }: { phoneCalls: PhoneCalls }): ReactElement {
  const { t } = useTranslation();
  const overlay = useCallFeature(phoneCalls, CALLER_OVERLAY);
  const picker = useCallFeature(phoneCalls, CALL_LOG_PICKER);
  // The overlay's permissions include the picker's, so one banner covers both.
  const bannerFeature = overlay.isOn ? CALLER_OVERLAY : CALL_LOG_PICKER;
  return (
    <ScreenContent>
      <CallPermissionBanner phoneCalls={phoneCalls} feature={bannerFeature} />
      <RowGroup>
        <SwitchRow
          icon="card-account-phone-outline"
          title={t('calls.overlay.title')}
          description={t('calls.overlay.description')}
          value={overlay.isOn}
          onChange={overlay.setIsOn}
        />
        <SwitchRow
          icon="phone-log-outline"
          title={t('calls.picker.title')}
          description={t('calls.picker.description')}
          value={picker.isOn}
          onChange={picker.setIsOn}
        />
      </RowGroup>
      <CallPermissionList phoneCalls={phoneCalls} />
    </ScreenContent>
  );
}
