import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { InlineNotice } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { FormTextField } from '@/components/ui/text-field';
import { useDependencies } from '@/hooks/use-dependencies';
import { describeError } from '@/lib/errors/describe-error';
import { emailField } from '@/lib/forms/fields';
import { requestSignInCode } from '@/lib/session/sign-in';

import { BrandLayout } from './brand-layout';

const emailSchema = z.object({ email: emailField });

interface EmailStepProps {
  initialEmail: string;
  isSessionExpired: boolean;
  onCodeSent: (email: string) => void;
}

export function EmailStep({
  initialEmail,
  isSessionExpired,
  onCodeSent,
}: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const ports = useDependencies();
  const form = useForm({
    resolver: zodResolver(emailSchema),
    defaultValues: { email: initialEmail },
  });
  const codeRequest = useMutation({
    mutationFn: (email: string) => requestSignInCode(ports, email),
    onSuccess: (_result, email) => onCodeSent(email),
  });
  const submitEmail = form.handleSubmit(({ email }) => codeRequest.mutate(email));

  return (
    <BrandLayout title={t('auth.email.title')}>
      <Text color="secondaryText">
        {t(isSessionExpired ? 'auth.email.sessionExpired' : 'auth.email.message')}
      </Text>
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        readOnly={codeRequest.isPending}
        onSubmitEditing={() => submitEmail()}
      />
      {codeRequest.isError && (
        <InlineNotice color="error" title={describeError(codeRequest.error)} />
      )}
      <Button
        label={t(codeRequest.isError ? 'common.retry' : 'auth.email.submit')}
        loading={codeRequest.isPending}
        onPress={submitEmail}
      />
    </BrandLayout>
  );
}
