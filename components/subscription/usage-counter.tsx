import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { useDocumentUsage } from '@/hooks/subscription/use-document-usage';
import { FREE_DOCUMENT_LIMIT } from '@/lib/subscription/document-usage';

export function UsageCounter(): ReactElement | null {
  const { t } = useTranslation();
  const { data: usage } = useDocumentUsage();
  if (!usage?.isLimited) return null;
  const { documentCount } = usage;
  return (
    <View
      accessible
      aria-label={t('subscription.usage', { documentCount, limit: FREE_DOCUMENT_LIMIT })}
    >
      <Badge
        label={`${documentCount}/${FREE_DOCUMENT_LIMIT}`}
        color={documentCount >= FREE_DOCUMENT_LIMIT ? 'warning' : 'primary'}
      />
    </View>
  );
}
