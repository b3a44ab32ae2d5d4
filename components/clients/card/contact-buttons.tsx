import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallButton } from '@/components/clients/call-button';
import { MessageButton } from '@/components/messaging/message-button';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/stack';
import { showSnackbar } from '@/hooks/feedback/snackbar-store';
import { useDependencies } from '@/hooks/use-dependencies';
import type { Client } from '@/lib/db/schema/clients';
import { buildEmailUrl } from '@/lib/messaging/channels';

/** The buttons share the row by their content's width, and wrap with large text. */
const BUTTON_STYLE = { flexGrow: 1 };

export function ContactButtons({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const { systemActions } = useDependencies();
  const { email, phones } = client;

  function composeEmail(address: string): void {
    systemActions
      .openUrl(buildEmailUrl(address))
      .catch(() => showSnackbar({ text: t('messaging.missingApp.email') }));
  }

  return (
    <Row wrap gap="sm">
      {phones.length > 0 && (
        <Column style={BUTTON_STYLE}>
          <CallButton phones={phones} />
        </Column>
      )}
      <Column style={BUTTON_STYLE}>
        <MessageButton clientId={client.id} />
      </Column>
      {email ? (
        <Column style={BUTTON_STYLE}>
          <Button
            variant="tonal"
            icon="email-outline"
            label={t('clients.email')}
            onPress={() => composeEmail(email)}
          />
        </Column>
      ) : null}
    </Row>
  );
}
