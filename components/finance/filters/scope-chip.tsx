import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectChip } from '@/components/ui/select-chip';
import type { TransactionScope } from '@/lib/db/schema/finance';

const SCOPES = [undefined, 'business', 'personal'] as const;

interface ScopeChipProps {
  /** Undefined includes both scopes. */
  value: TransactionScope | undefined;
  onChange: (value: TransactionScope | undefined) => void;
}

export function ScopeChip(props: ScopeChipProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SelectChip
      {...props}
      title={t('finance.scopeFilter')}
      icon="briefcase-outline"
      valueText={props.value ? undefined : t('finance.allScopes')}
      options={SCOPES.map((value) => ({ value, label: t(`finance.scopes.${value ?? 'all'}`) }))}
    />
  );
}
