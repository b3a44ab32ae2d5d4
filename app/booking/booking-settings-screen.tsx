import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/components/booking/link-card';
import { OfferSection } from '@/components/booking/offer-section';
import { PageProblemBanner } from '@/components/booking/page-problem-banner';
import { PageSection } from '@/components/booking/page-section';
import { RulesSection } from '@/components/booking/rules-section';
import { RowGroup } from '@/components/ui/card';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScreenContent } from '@/components/ui/screen';
import { SettingsRow, SwitchRow } from '@/components/ui/settings-row';
import { useBookingSettings } from '@/hooks/booking/use-booking-settings';
import { usePendingRequestCount } from '@/hooks/booking/use-pending-requests';
import { useSyncState } from '@/hooks/sync/use-sync-state';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { bookingSettings } from '@/lib/db/schema/booking';

export function BookingSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings(bookingSettings);
  const requestCount = usePendingRequestCount();
  const slug = useSyncState().data?.user.booking_slug;

  return (
    <Screen title={t('booking.title')}>
      <QueryView query={useBookingSettings()}>
        {(settings) => (
          <ScreenContent>
            <RowGroup>
              <SwitchRow
                icon="web"
                title={t('booking.enable')}
                description={t('booking.enableDescription')}
                value={settings.enabled}
                onChange={(enabled) => updateSettings({ enabled })}
              />
              <SettingsRow
                icon="inbox-arrow-down-outline"
                title={t('booking.requests.title')}
                value={requestCount > 0 ? String(requestCount) : t('common.none')}
                onPress={() => navigation.navigate('BookingRequests', undefined, { pop: true })}
              />
            </RowGroup>
            {settings.enabled && <PageProblemBanner settings={settings} />}
            {settings.enabled && slug !== undefined && <LinkCard slug={slug} />}
            {slug !== undefined && <PageSection slug={slug} logoId={settings.logo_id} />}
            <OfferSection settings={settings} />
            <RulesSection settings={settings} />
          </ScreenContent>
        )}
      </QueryView>
    </Screen>
  );
}
