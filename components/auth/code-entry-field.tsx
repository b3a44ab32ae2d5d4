import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/banner';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { CodeEntry } from '@/hooks/auth/use-code-entry';
import { hasErrorCode } from '@/lib/api/api-error';
import { describeError } from '@/lib/errors/describe-error';

import { CodeInput } from './code-input';

export function CodeEntryField({ entry }: { entry: CodeEntry }): ReactElement {
  const { t } = useTranslation();
  const { code, error, changeCode } = entry;
  return (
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
  );
}
