import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertPermissionBanner } from '@/components/notifications/alert-permission-banner';
import { OwnerLinkRow } from '@/components/telegram/owner-link-row';
import { RowGroup } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/settings-row';
import { useIntegrations } from '@/hooks/settings/use-integrations';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { type ReminderSettings, reminderSettings } from '@/lib/db/schema/messaging';

export function OwnerAlertsSection({ settings }: { settings: ReminderSettings }): ReactElement {
  const { t } = useTranslation();
  const { telegram } = useIntegrations();
  const updateSettings = useUpdateSettings(reminderSettings);
  return (
    <Section title={t('reminders.alerts.section')}>
      <RowGroup>
        {telegram !== false && <OwnerLinkRow />}
        <SwitchRow
          icon="bell-check-outline"
          title={t('reminders.alerts.sent')}
          description={t('reminders.alerts.sentDescription')}
          value={settings.sent_alerts_enabled}
          onChange={(value) => updateSettings({ sent_alerts_enabled: value })}
        />
      </RowGroup>
      <AlertPermissionBanner />
    </Section>
  );
}
