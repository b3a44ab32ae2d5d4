import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeEntryField } from '@/components/auth/code-entry-field';
import { ResendButton } from '@/components/auth/resend-button';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { useCodeEntry } from '@/hooks/auth/use-code-entry';
import { useDependencies } from '@/hooks/use-dependencies';
import { useWorkspace } from '@/hooks/use-workspace';
import { deleteAccount, requestDeletionCode } from '@/lib/settings/account';

interface DeletionCodeSheetProps {
  email: string;
  onDismiss: () => void;
}

export function DeletionCodeSheet({ email, onDismiss }: DeletionCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { session } = useDependencies();
  const { api } = useWorkspace();
  const entry = useCodeEntry({
    requestCode: () => requestDeletionCode(api),
    async submitCode(code) {
      await deleteAccount(api, code);
      await session.signOut();
    },
  });
  return (
    <Sheet
      title={t('auth.code.title')}
      subtitle={t('settings.deletion.codeSent', { email })}
      onDismiss={onDismiss}
    >
      <CodeEntryField entry={entry} />
      <Button
        variant="destructive"
        icon="delete-forever-outline"
        label={t('settings.deletion.confirm')}
        disabled={!entry.isComplete}
        loading={entry.isSubmitting}
        onPress={entry.submitCode}
      />
      <Row justify="center">
        <ResendButton
          sentAtMs={entry.sentAtMs}
          loading={entry.isResending}
          onPress={entry.resendCode}
        />
      </Row>
    </Sheet>
  );
}
