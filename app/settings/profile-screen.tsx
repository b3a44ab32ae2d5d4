import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppLockRow } from '@/components/settings/app-lock-row';
import { ExportRow } from '@/components/settings/export-row';
import { Avatar } from '@/components/ui/avatar';
import { Card, RowGroup } from '@/components/ui/card';
import { Screen, ScreenContent } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SettingsRow } from '@/components/ui/settings-row';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useSignOut } from '@/hooks/settings/use-sign-out';
import { useSyncState } from '@/hooks/sync/use-sync-state';
import { useProfile } from '@/hooks/use-profile';

function ProfileHeader(): ReactElement {
  const { t } = useTranslation();
  const { business_name } = useProfile();
  const email = useSyncState().data?.user.email ?? '';
  return (
    <Card>
      <Row gap="md">
        <Avatar name={business_name || email} size={56} />
        <Column fill>
          <Text variant="section" numberOfLines={2}>
            {business_name || t('settings.profile.unnamed')}
          </Text>
          <Text color="secondaryText" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();
  return (
    <Screen title={t('settings.profile.title')}>
      <ScreenContent>
        <ProfileHeader />
        <RowGroup>
          <SettingsRow
            icon="storefront-outline"
            title={t('settings.business.title')}
            description={t('settings.business.description')}
            onPress={() => navigation.navigate('BusinessProfile')}
          />
        </RowGroup>
        <Section title={t('settings.profile.securitySection')}>
          <RowGroup>
            <AppLockRow />
            <SettingsRow
              icon="cellphone-link"
              title={t('settings.devices.title')}
              onPress={() => navigation.navigate('Devices')}
            />
            <SettingsRow
              icon="logout"
              title={t('settings.signOut.action')}
              showsChevron={false}
              onPress={signOut}
            />
          </RowGroup>
        </Section>
        <Section title={t('settings.profile.dataSection')}>
          <RowGroup>
            <ExportRow />
            <SettingsRow
              destructive
              icon="delete-outline"
              title={t('settings.deletion.title')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </RowGroup>
        </Section>
      </ScreenContent>
    </Screen>
  );
}
