import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useDependencies } from '@/hooks/use-dependencies';
import { hasErrorCode, isConnectionError } from '@/lib/api/api-error';
import { describeError } from '@/lib/errors/describe-error';
import { requestSignInCode, SIGN_IN_CODE_LENGTH } from '@/lib/session/sign-in';

import { BrandLayout } from './brand-layout';
import { CodeInput } from './code-input';
import { ResendButton } from './resend-button';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const [code, setCode] = useState('');
  const [sentAtMs, setSentAtMs] = useState(() => Date.now());
  const signIn = useMutation({
    mutationFn: (enteredCode: string) => dependencies.session.signIn(email, enteredCode),
    onError(error) {
      if (!isConnectionError(error)) setCode('');
    },
  });
  const resend = useMutation({
    mutationFn: () => requestSignInCode(dependencies, email),
    onSuccess() {
      signIn.reset();
      setCode('');
      setSentAtMs(Date.now());
    },
  });
  const error = resend.error ?? signIn.error;

  function changeCode(newCode: string): void {
    if (signIn.isPending || newCode === code) return;
    setCode(newCode);
    signIn.reset();
    resend.reset();
    if (newCode.length === SIGN_IN_CODE_LENGTH) signIn.mutate(newCode);
  }

  return (
    <BrandLayout title={t('auth.code.title')}>
      <Column>
        <Text color="secondaryText">{t('auth.code.message')}</Text>
        <Text variant="control">{email}</Text>
      </Column>
      <Column gap="sm">
        <CodeInput
          value={code}
          isInvalid={hasErrorCode(error, 'invalid_code')}
          onChange={changeCode}
        />
        {error ? (
          <InlineNotice color="error" title={describeError(error)} />
        ) : (
          <Text variant="caption" color="secondaryText">
            {t('auth.code.lifetime')}
          </Text>
        )}
      </Column>
      <Button
        label={t(isConnectionError(signIn.error) ? 'common.retry' : 'auth.code.submit')}
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        loading={signIn.isPending}
        onPress={() => signIn.mutate(code)}
      />
      <Row justify="space-between" wrap>
        <Button variant="text" compact label={t('auth.code.changeEmail')} onPress={onChangeEmail} />
        <ResendButton sentAtMs={sentAtMs} loading={resend.isPending} onPress={resend.mutate} />
      </Row>
    </BrandLayout>
  );
}
