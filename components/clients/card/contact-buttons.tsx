import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageButton } from '@/components/messaging/message-button';
import { Button } from '@/components/ui/button';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Column, Row } from '@/components/ui/stack';
import { showSnackbar } from '@/hooks/feedback/snackbar-store';
import { useDependencies } from '@/hooks/use-dependencies';
import { useFormatter } from '@/hooks/use-formatter';
import type { Client } from '@/lib/db/schema/clients';
import { buildEmailUrl } from '@/lib/messaging/channels';

/** The buttons share the row by their content's width, and wrap with large text. */
const BUTTON_STYLE = { flexGrow: 1 };

export function ContactButtons({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const { systemActions } = useDependencies();
  const { formatPhone } = useFormatter();
  const [isPhoneSheetOpen, setIsPhoneSheetOpen] = useState(false);
  const { email, phones } = client;
  const [firstPhone] = phones;

  function openUrl(url: string, failureText: string): void {
    systemActions.openUrl(url).catch(() => showSnackbar({ text: failureText }));
  }
  const callPhone = (phone: string): void => openUrl(`tel:${phone}`, t('clients.card.cannotCall'));

  return (
    <Row wrap gap="sm">
      {firstPhone ? (
        <Column style={BUTTON_STYLE}>
          <Button
            variant="tonal"
            icon="phone-outline"
            label={t('clients.card.call')}
            onPress={() => (phones.length > 1 ? setIsPhoneSheetOpen(true) : callPhone(firstPhone))}
          />
        </Column>
      ) : null}
      <Column style={BUTTON_STYLE}>
        <MessageButton clientId={client.id} />
      </Column>
      {email ? (
        <Column style={BUTTON_STYLE}>
          <Button
            variant="tonal"
            icon="email-outline"
            label={t('clients.email')}
            onPress={() => openUrl(buildEmailUrl(email), t('messaging.missingApp.email'))}
          />
        </Column>
      ) : null}
      {isPhoneSheetOpen && (
        <OptionSheet
          title={t('clients.card.call')}
          options={phones.map((value) => ({
            value,
            label: formatPhone(value),
            icon: 'phone-outline',
          }))}
          onSelect={callPhone}
          onDismiss={() => setIsPhoneSheetOpen(false)}
        />
      )}
    </Row>
  );
}
