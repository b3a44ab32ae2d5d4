import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/banner';
import { useDependencies } from '@/hooks/use-dependencies';
import { useRunAction } from '@/hooks/use-run-action';

export function LimitedAccessNotice({
  onAccessChange,
}: {
  onAccessChange: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { phoneContacts } = useDependencies();
  const runAction = useRunAction();
  const { data: hasLimitedAccess } = useQuery({
    queryKey: ['contacts', 'hasLimitedAccess'],
    queryFn: () => phoneContacts.hasLimitedAccess(),
  });

  async function extendAccess(): Promise<void> {
    if (await runAction(() => phoneContacts.extendLimitedAccess())) onAccessChange();
  }

  if (!hasLimitedAccess) return null;
  return (
    <InlineNotice
      icon="account-lock-outline"
      title={t('contacts.limitedAccess.title')}
      action={{ label: t('contacts.limitedAccess.action'), onPress: extendAccess }}
    />
  );
}
