import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { RowGroup } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useCallPermissions } from '@/hooks/calls/use-call-feature';
import { CALLER_OVERLAY } from '@/lib/calls/call-features';
import type { PhoneCalls } from '@/lib/ports/phone-calls';

export function CallPermissionList({ phoneCalls }: { phoneCalls: PhoneCalls }): ReactElement {
  const { t } = useTranslation();
  const permissions = useCallPermissions(phoneCalls);
  return (
    <Section title={t('calls.permissions.title')}>
      <RowGroup>
        {CALLER_OVERLAY.permissionNames.map((name) => (
          <Column key={name} gap="xs" style={{ paddingVertical: SPACING.md }}>
            <Row gap="md" justify="space-between">
              <Text variant="rowTitle">{t(`calls.permissions.${name}.title`)}</Text>
              {permissions[name].status === 'granted' ? (
                <Badge label={t('calls.permissions.allowed')} icon="check" color="success" />
              ) : (
                <Badge label={t('calls.permissions.notAllowed')} color="secondaryText" />
              )}
            </Row>
            <Text variant="caption" color="secondaryText">
              {t(`calls.permissions.${name}.reason`)}
            </Text>
          </Column>
        ))}
      </RowGroup>
      <Text variant="caption" color="secondaryText">
        {t('calls.permissions.footnote')}
      </Text>
    </Section>
  );
}
