import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NewClientSheet } from '@/components/clients/new-client-sheet';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES } from '@/constants/theme';
import { useCallFeature } from '@/hooks/calls/use-call-feature';
import { useDependencies } from '@/hooks/use-dependencies';
import { CALL_LOG_PICKER } from '@/lib/calls/call-features';
import type { RecentCall } from '@/lib/calls/recent-calls';
import type { Client } from '@/lib/db/schema/clients';
import type { PhoneCalls } from '@/lib/ports/phone-calls';

import { CallPermissionBanner } from './call-permission-banner';
import { RecentCallsSheet } from './recent-calls-sheet';

interface CallLogPickerProps {
  onSelect: (client: Client) => void;
  /** The client field, beside which the button shows. */
  children: ReactNode;
}

function AvailableCallLogPicker({
  phoneCalls,
  onSelect,
  children,
}: CallLogPickerProps & { phoneCalls: PhoneCalls }): ReactElement {
  const { t } = useTranslation();
  const { isUsable } = useCallFeature(phoneCalls, CALL_LOG_PICKER);
  const [isOpen, setIsOpen] = useState(false);
  const [unknownPhone, setUnknownPhone] = useState<string | null>(null);

  function selectCall({ client, phone }: RecentCall): void {
    setIsOpen(false);
    if (client) onSelect(client);
    else setUnknownPhone(phone);
  }

  function selectNewClient(client: Client): void {
    setUnknownPhone(null);
    onSelect(client);
  }

  return (
    <>
      <Row gap="sm" align="flex-start">
        <Column fill>{children}</Column>
        {isUsable && (
          <Column gap="xs">
            {/* A blank label aligns the button with the field's input at any font scale. */}
            <Text aria-hidden variant="caption">
              {'\u00A0'}
            </Text>
            <Touchable accessibilityLabel={t('calls.picker.open')} onPress={() => setIsOpen(true)}>
              <IconTile icon="phone-log-outline" size={SIZES.touchTarget} />
            </Touchable>
          </Column>
        )}
      </Row>
      <CallPermissionBanner phoneCalls={phoneCalls} feature={CALL_LOG_PICKER} />
      {isOpen && (
        <RecentCallsSheet
          phoneCalls={phoneCalls}
          onSelect={selectCall}
          onDismiss={() => setIsOpen(false)}
        />
      )}
      {unknownPhone !== null && (
        <NewClientSheet
          nameOrPhone={unknownPhone}
          onCreate={selectNewClient}
          onDismiss={() => setUnknownPhone(null)}
        />
      )}
    </>
  );
}

export function CallLogPicker(props: CallLogPickerProps): ReactNode {
  const { phoneCalls } = useDependencies();
  if (!phoneCalls) return props.children;
  return <AvailableCallLogPicker {...props} phoneCalls={phoneCalls} />;
}
