import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { PermissionBanner } from '@/components/ui/permission-banner';
import { useCallFeature } from '@/hooks/calls/use-call-feature';
import type { CallFeature } from '@/lib/calls/call-features';
import type { PhoneCalls } from '@/lib/ports/phone-calls';

interface CallPermissionBannerProps {
  phoneCalls: PhoneCalls;
  feature: CallFeature;
}

/** Says why a feature that the owner turned on is hidden. */
export function CallPermissionBanner({
  phoneCalls,
  feature,
}: CallPermissionBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { missingPermissionName, setIsOn } = useCallFeature(phoneCalls, feature);
  if (!missingPermissionName) return null;

  const permission = t(`calls.permissions.${missingPermissionName}.title`);
  const content = {
    icon: 'phone-lock-outline',
    title: t(`calls.${feature.name}.hidden`),
    message: t('calls.missingPermission', { permission }),
  } as const;
  if (missingPermissionName !== 'overlay') return <PermissionBanner {...content} />;
  // Requesting the overlay permission opens its own page of the system settings.
  const onPress = (): void => setIsOn(true);
  return (
    <Banner
      {...content}
      action={{ label: t('common.openSettings'), icon: 'open-in-new', onPress }}
    />
  );
}
