import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';
import type { Transaction } from '@/lib/db/schema/finance';

import { PaymentLabelsSheet } from './payment-labels-sheet';

export function PaymentLabelsButton({ transaction }: { transaction: Transaction }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Row>
      <Button
        compact
        variant="text"
        icon="tag-outline"
        label={t('balances.labels.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PaymentLabelsSheet transaction={transaction} onDismiss={() => setIsOpen(false)} />
      )}
    </Row>
  );
}
