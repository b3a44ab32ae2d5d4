import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useCodeEntry } from '@/hooks/auth/use-code-entry';
import { useDependencies } from '@/hooks/use-dependencies';
import { isConnectionError } from '@/lib/api/api-error';
import { requestSignInCode } from '@/lib/session/sign-in';

import { BrandLayout } from './brand-layout';
import { CodeEntryField } from './code-entry-field';
import { ResendButton } from './resend-button';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const entry = useCodeEntry({
    requestCode: () => requestSignInCode(dependencies, email),
    submitCode: (code) => dependencies.session.signIn(email, code),
    submitsWhenComplete: true,
  });
  const isRetry = entry.isComplete && isConnectionError(entry.error);

  return (
    <BrandLayout title={t('auth.code.title')}>
      <Column>
        <Text color="secondaryText">{t('auth.code.message')}</Text>
        <Text variant="control">{email}</Text>
      </Column>
      <CodeEntryField entry={entry} />
      <Button
        label={t(isRetry ? 'common.retry' : 'auth.code.submit')}
        disabled={!entry.isComplete}
        loading={entry.isSubmitting}
        onPress={entry.submitCode}
      />
      <Row justify="space-between" wrap>
        <Button variant="text" compact label={t('auth.code.changeEmail')} onPress={onChangeEmail} />
        <ResendButton
          sentAtMs={entry.sentAtMs}
          loading={entry.isResending}
          onPress={entry.resendCode}
        />
      </Row>
    </BrandLayout>
  );
}
