import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, type BannerProps } from '@/components/ui/banner';
import { useSchedules } from '@/hooks/schedules/use-schedules';
import { useServices } from '@/hooks/services/use-services';
import { useDocumentUsage } from '@/hooks/subscription/use-document-usage';
import { findPageProblem, type PageProblem } from '@/lib/booking/settings';
import type { BookingSettings } from '@/lib/db/schema/booking';

export function PageProblemBanner({
  settings,
}: {
  settings: BookingSettings;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices().data;
  const schedules = useSchedules().data;
  const usage = useDocumentUsage().data;
  if (!services || !schedules || !usage) return null;
  const problem = findPageProblem({ settings, services, schedules, usage });
  if (!problem) return null;

  const actions: Partial<Record<PageProblem, BannerProps['action']>> = {
    noServices: {
      label: t('booking.problems.noServices.action'),
      onPress: () => navigation.navigate('ServiceEditor'),
    },
    noOfferedServices: {
      label: t('booking.problems.noOfferedServices.action'),
      onPress: () => navigation.navigate('BookingServices'),
    },
    documentLimit: {
      label: t('booking.problems.documentLimit.action'),
      onPress: () => navigation.navigate('Subscription'),
    },
  };
  return (
    <Banner
      title={t('booking.problems.title')}
      message={t(`booking.problems.${problem}.message`)}
      action={actions[problem]}
    />
  );
}
