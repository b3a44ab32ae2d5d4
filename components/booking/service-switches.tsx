import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { ScreenContent } from '@/components/ui/screen';
import { SwitchRow } from '@/components/ui/settings-row';
import { useFormatter } from '@/hooks/use-formatter';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { listOfferedServiceIds } from '@/lib/booking/settings';
import { type BookingSettings, bookingSettings } from '@/lib/db/schema/booking';
import type { Service } from '@/lib/db/schema/services';

interface ServiceSwitchesProps {
  settings: BookingSettings;
  services: Service[];
}

export function ServiceSwitches({ settings, services }: ServiceSwitchesProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatMoney } = useFormatter();
  const updateSettings = useUpdateSettings(bookingSettings);
  const offeredIds = listOfferedServiceIds(settings, services);
  return (
    <ScreenContent>
      <RowGroup>
        <SwitchRow
          title={t('booking.offer.allServices')}
          description={t('booking.offer.allServicesDescription')}
          value={settings.service_ids === null}
          onChange={(offersAll) => updateSettings({ service_ids: offersAll ? null : offeredIds })}
        />
      </RowGroup>
      <RowGroup>
        {services.map(({ id, name, duration_min, price_minor, currency }) => (
          <SwitchRow
            key={id}
            title={name}
            description={`${formatDuration(duration_min)} · ${formatMoney(price_minor, currency)}`}
            value={offeredIds.includes(id)}
            onChange={() => updateSettings({ service_ids: xor(offeredIds, [id]) })}
          />
        ))}
      </RowGroup>
    </ScreenContent>
  );
}
