import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { isConnectionError } from '@/lib/api/api-error';
import { SIGN_IN_CODE_LENGTH } from '@/lib/session/sign-in';

interface CodeEntryOptions {
  requestCode: () => Promise<void>;
  submitCode: (code: string) => Promise<void>;
  submitsWhenComplete?: boolean;
}

export interface CodeEntry {
  code: string;
  error: Error | null;
  isComplete: boolean;
  isSubmitting: boolean;
  isResending: boolean;
  sentAtMs: number;
  changeCode: (code: string) => void;
  submitCode: () => void;
  resendCode: () => void;
}

/** The state of entering an emailed code that has just been sent. */
export function useCodeEntry(options: CodeEntryOptions): CodeEntry {
  const [code, setCode] = useState('');
  const [sentAtMs, setSentAtMs] = useState(() => Date.now());
  const submission = useMutation({
    mutationFn: options.submitCode,
    onError(error) {
      if (!isConnectionError(error)) setCode('');
    },
  });
  const resend = useMutation({
    mutationFn: options.requestCode,
    onSuccess() {
      submission.reset();
      setCode('');
      setSentAtMs(Date.now());
    },
  });

  return {
    code,
    error: resend.error ?? submission.error,
    isComplete: code.length === SIGN_IN_CODE_LENGTH,
    isSubmitting: submission.isPending,
    isResending: resend.isPending,
    sentAtMs,
    changeCode(newCode) {
      if (submission.isPending || newCode === code) return;
      setCode(newCode);
      submission.reset();
      resend.reset();
      if (options.submitsWhenComplete && newCode.length === SIGN_IN_CODE_LENGTH) {
        submission.mutate(newCode);
      }
    },
    submitCode: () => submission.mutate(code),
    resendCode: () => resend.mutate(),
  };
}
