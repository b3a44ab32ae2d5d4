import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Touchable } from '@/components/ui/touchable';
import { useFormatter } from '@/hooks/use-formatter';
import type { ImportCandidate } from '@/lib/imports/candidates';

interface CandidateRowProps {
  candidate: ImportCandidate;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

export function CandidateRow({ candidate, isSelected, onChange }: CandidateRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatPhone } = useFormatter();
  const { values, status } = candidate;
  const isLinked = status === 'linked';
  const statusText = status === 'new' ? undefined : t(`imports.statuses.${status}`);
  const details = compact([...values.phones.map(formatPhone), values.email, values.note]).join(
    ' · ',
  );
  const checkboxIcon = isSelected ? 'check-circle' : 'checkbox-blank-circle-outline';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={compact([values.name, statusText]).join(', ')}
      accessibilityHint={details}
      disabled={isLinked}
      onPress={() => onChange(!isSelected)}
    >
      <ListRow
        title={values.name}
        subtitle={details}
        leading={
          <Icon
            name={isLinked ? 'link-variant' : checkboxIcon}
            size={24}
            color={isSelected ? 'primary' : 'secondaryText'}
          />
        }
        trailing={
          statusText && <Badge label={statusText} color={isLinked ? 'primary' : 'warning'} />
        }
      />
    </Touchable>
  );
}
