import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientEditor } from '@/components/clients/client-editor';
import { EditorLoader } from '@/components/ui/editor-screen';
import { useRow } from '@/hooks/use-local-query';
import { useProfile } from '@/hooks/use-profile';
import { parseNameOrPhone } from '@/lib/clients/client-form';
import { clients } from '@/lib/db/schema/clients';

type Props = StaticScreenProps<{ clientId?: string; nameOrPhone?: string } | undefined>;

export function ClientEditorScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const { region } = useProfile();
  const { clientId, nameOrPhone = '' } = route.params ?? {};
  const title = t(clientId ? 'clients.editTitle' : 'clients.newTitle');
  return (
    <EditorLoader title={title} query={useRow(clients, clientId)}>
      {(client) => (
        <ClientEditor
          title={title}
          clientId={clientId}
          initialValues={client ?? parseNameOrPhone(nameOrPhone, region)}
        />
      )}
    </EditorLoader>
  );
}
