import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/settings-row';
import { useDeviceSetting } from '@/hooks/use-device-setting';
import { CALLER_OVERLAY } from '@/lib/calls/call-features';

export function CallsSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOn] = useDeviceSetting(CALLER_OVERLAY.setting);
  return (
    <SettingsRow
      icon="phone-in-talk-outline"
      title={t('calls.title')}
      value={isOn ? t('common.on') : undefined}
      onPress={() => navigation.navigate('Calls')}
    />
  );
}
