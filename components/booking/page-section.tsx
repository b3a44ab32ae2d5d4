import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { SettingsRow } from '@/components/ui/settings-row';
import { useProfile } from '@/hooks/use-profile';

import { LogoSheet } from './logo-sheet';

interface PageSectionProps {
  slug: string;
  logoId: string | null;
}

export function PageSection({ slug, logoId }: PageSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const [isLogoOpen, setIsLogoOpen] = useState(false);
  return (
    <Section title={t('booking.page.section')}>
      <RowGroup>
        <SettingsRow
          icon="storefront-outline"
          title={t('booking.page.details')}
          description={profile.business_name || t('booking.page.notSet')}
          onPress={() => navigation.navigate('BusinessProfile')}
        />
        <SettingsRow
          icon="image-outline"
          title={t('booking.logo.title')}
          value={t(logoId ? 'booking.logo.added' : 'common.none')}
          onPress={() => setIsLogoOpen(true)}
        />
        <SettingsRow
          icon="link-variant"
          title={t('booking.slug.title')}
          value={slug}
          onPress={() => navigation.navigate('BookingSlugEditor', { slug })}
        />
      </RowGroup>
      {isLogoOpen && <LogoSheet logoId={logoId} onDismiss={() => setIsLogoOpen(false)} />}
    </Section>
  );
}
