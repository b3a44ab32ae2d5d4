import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useCountdown } from '@/hooks/auth/use-countdown';

const RESEND_DELAY_MS = 30_000;

interface ResendButtonProps {
  sentAtMs: number;
  loading: boolean;
  onPress: () => void;
}

export function ResendButton({ sentAtMs, ...buttonProps }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const secondsLeft = useCountdown(sentAtMs + RESEND_DELAY_MS);
  if (secondsLeft === 0) {
    return <Button variant="text" compact label={t('auth.code.resend')} {...buttonProps} />;
  }
  return (
    <Text color="secondaryText" tabular>
      {t('auth.code.resendIn', { seconds: String(secondsLeft).padStart(2, '0') })}
    </Text>
  );
}
