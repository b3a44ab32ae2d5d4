import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useDocumentUsage } from '@/hooks/subscription/use-document-usage';
import { FREE_DOCUMENT_LIMIT } from '@/lib/subscription/document-usage';

export function UsageCounter(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: usage } = useDocumentUsage();
  if (!usage?.isLimited) return null;
  const { documentCount } = usage;
  return (
    <Touchable
      accessibilityLabel={t('subscription.usage', { documentCount, limit: FREE_DOCUMENT_LIMIT })}
      hitSlop={{ top: SPACING.md, bottom: SPACING.md }}
      onPress={() => navigation.navigate('Subscription')}
    >
      <Badge
        label={`${documentCount}/${FREE_DOCUMENT_LIMIT}`}
        color={documentCount >= FREE_DOCUMENT_LIMIT ? 'warning' : 'primary'}
      />
    </Touchable>
  );
}
