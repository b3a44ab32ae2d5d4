import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ClientField } from '@/components/clients/client-field';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { DocumentFormValues } from '@/lib/stock/document-form';

export function SaleClientField(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<DocumentFormValues>();
  const { value, onChange } = useController({ control, name: 'client_id' }).field;
  return (
    <Column gap="xs">
      <ClientField clientId={value} onChange={(client) => onChange(client.id)} />
      {value ? (
        <Row>
          <Button
            compact
            variant="text"
            label={t('stock.documents.removeClient')}
            onPress={() => onChange(null)}
          />
        </Row>
      ) : (
        <Text variant="caption" color="secondaryText">
          {t('stock.documents.clientHint')}
        </Text>
      )}
    </Column>
  );
}
