import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { PermissionBanner } from '@/components/ui/permission-banner';
import { useSourceAccess } from '@/hooks/contacts/use-source-access';
import type { ContactSource } from '@/lib/db/schema/contacts';

export function SourceAccessBanner({ source }: { source: ContactSource }): ReactElement | null {
  const { t } = useTranslation();
  const access = useSourceAccess(source);
  if (!access.isDenied) return null;
  if (source === 'phone') {
    return (
      <PermissionBanner
        icon="account-lock-outline"
        title={t('contacts.permission.title')}
        message={t('contacts.permission.message')}
      />
    );
  }
  return (
    <Banner
      icon="account-lock-outline"
      title={t('contacts.sync.revoked')}
      message={t('errors.api.google_access_revoked')}
      action={{ label: t('contacts.reconnectGoogle'), onPress: access.request }}
    />
  );
}
