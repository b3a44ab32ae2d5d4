import { type ReactElement, useState } from 'react';

import { CodeStep } from '@/components/auth/code-step';
import { EmailStep } from '@/components/auth/email-step';

export function SignInScreen({ expiredEmail }: { expiredEmail?: string }): ReactElement {
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) return <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />;
  return (
    <EmailStep
      initialEmail={email}
      isSessionExpired={expiredEmail !== undefined}
      onCodeSent={(sentEmail) => {
        setEmail(sentEmail);
        setIsCodeSent(true);
      }}
    />
  );
}
