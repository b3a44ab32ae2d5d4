import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceRow } from '@/components/settings/device-row';
import { RowGroup } from '@/components/ui/card';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScreenContent } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useWorkspace } from '@/hooks/use-workspace';
import { fetchDeviceSessions } from '@/lib/settings/account';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const query = useQuery({ queryKey: ['deviceSessions'], queryFn: () => fetchDeviceSessions(api) });
  return (
    <Screen title={t('settings.devices.title')}>
      <QueryView query={query}>
        {(sessions) => (
          <ScreenContent>
            <RowGroup>
              {sessions.map((session) => (
                <DeviceRow key={session.id} session={session} onSignedOut={query.refetch} />
              ))}
            </RowGroup>
            <Text variant="caption" color="secondaryText">
              {t('settings.devices.hint')}
            </Text>
          </ScreenContent>
        )}
      </QueryView>
    </Screen>
  );
}
