import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { WrappingRow } from '@/components/ui/wrapping-row';
import { useDocumentUsage } from '@/hooks/subscription/use-document-usage';
import { useFormatter } from '@/hooks/use-formatter';
import { FREE_DOCUMENT_LIMIT } from '@/lib/subscription/document-usage';

export function UsageCard({ action }: { action?: ReactNode }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { data: usage } = useDocumentUsage();
  if (!usage) return null;

  const { appointmentCount, saleCount, purchaseCount, documentCount, isLimited } = usage;
  const counts = { documentCount, limit: FREE_DOCUMENT_LIMIT };
  const breakdown = compact([
    appointmentCount > 0 && t('subscription.card.appointments', { count: appointmentCount }),
    saleCount > 0 && t('subscription.card.sales', { count: saleCount }),
    purchaseCount > 0 && t('subscription.card.purchases', { count: purchaseCount }),
  ]).join(', ');

  return (
    <Card gap="sm">
      <Row>
        <WrappingRow trailing={action}>
          <Text variant="caption" color="secondaryText">
            {isLimited
              ? t('subscription.card.freePlan', { date: formatDate(usage.resetDate, 'monthDay') })
              : t('subscription.paidPlanName')}
          </Text>
          <Text variant="section">
            {isLimited ? t('subscription.card.limited', counts) : t('subscription.card.unlimited')}
          </Text>
        </WrappingRow>
      </Row>
      {isLimited && (
        <ProgressBar
          progress={documentCount / FREE_DOCUMENT_LIMIT}
          color={documentCount >= FREE_DOCUMENT_LIMIT ? 'warning' : 'primary'}
          accessibilityLabel={t('subscription.card.progress')}
        />
      )}
      <Text variant="caption" color="secondaryText">
        {breakdown ? t('subscription.card.breakdown', { breakdown }) : t('subscription.card.empty')}
      </Text>
    </Card>
  );
}
