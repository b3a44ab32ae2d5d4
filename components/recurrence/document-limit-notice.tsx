import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/banner';
import { useDocumentUsage } from '@/hooks/subscription/use-document-usage';
import { FREE_DOCUMENT_LIMIT } from '@/lib/subscription/document-usage';

/** What `newDocumentCount` more documents do to the free plan's monthly limit. */
export function DocumentLimitNotice({
  newDocumentCount,
}: {
  newDocumentCount: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: usage } = useDocumentUsage();
  if (!usage?.isLimited) return null;
  const remainingCount = Math.max(0, FREE_DOCUMENT_LIMIT - usage.documentCount);

  if (newDocumentCount <= remainingCount) {
    return (
      <InlineNotice
        color="primary"
        icon="information-outline"
        title={t('recurrence.limit.within', { newDocumentCount, count: remainingCount })}
      />
    );
  }
  return (
    <InlineNotice
      title={t('recurrence.limit.overTitle', { count: newDocumentCount - remainingCount })}
      message={t('recurrence.limit.overMessage', { count: remainingCount })}
      action={{
        label: t('recurrence.limit.subscribe'),
        onPress: () => navigation.navigate('Subscription', { hasDraft: true }),
      }}
    />
  );
}
