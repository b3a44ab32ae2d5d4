import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components/ui/picker-field';
import { useRow } from '@/hooks/use-local-query';
import { type Client, clients } from '@/lib/db/schema/clients';

import { ClientPickerSheet } from './client-picker-sheet';

interface ClientFieldProps {
  clientId: string | null;
  onChange: (client: Client) => void;
  error?: string;
  fill?: boolean;
}

export function ClientField({ clientId, onChange, ...fieldProps }: ClientFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { data: client } = useRow(clients, clientId);
  return (
    <>
      <PickerField
        {...fieldProps}
        label={t('clients.picker.label')}
        placeholder={t('clients.picker.title')}
        valueText={clientId && client === null ? t('clients.deletedClient') : client?.name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ClientPickerSheet
          onDismiss={() => setIsOpen(false)}
          onSelect={(selectedClient) => {
            setIsOpen(false);
            onChange(selectedClient);
          }}
        />
      )}
    </>
  );
}
