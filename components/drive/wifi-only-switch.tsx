import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/settings-row';
import { useDeviceSetting } from '@/hooks/use-device-setting';
import { WIFI_ONLY_SETTING } from '@/lib/drive/uploads';

export function WifiOnlySwitch(): ReactElement {
  const { t } = useTranslation();
  const [isWifiOnly, setIsWifiOnly] = useDeviceSetting(WIFI_ONLY_SETTING);
  return (
    <RowGroup>
      <SwitchRow
        icon="wifi"
        title={t('drive.wifiOnly.title')}
        description={t('drive.wifiOnly.description')}
        value={isWifiOnly}
        onChange={setIsWifiOnly}
      />
    </RowGroup>
  );
}
