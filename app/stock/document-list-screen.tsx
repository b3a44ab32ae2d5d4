import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClearPeriodChip } from '@/components/stock/clear-period-chip';
import { DocumentList } from '@/components/stock/document-list';
import { Screen } from '@/components/ui/screen';
import type { DocumentKind } from '@/lib/db/schema/stock';
import type { Period } from '@/lib/finance/period';

type Props = StaticScreenProps<{ kind: DocumentKind; period?: Period }>;

/** The documents behind a report's row. */
export function DocumentListScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const { kind } = route.params;
  const [period, setPeriod] = useState(route.params.period);
  return (
    <Screen
      title={t(`stock.documents.filters.${kind}`)}
      toolbar={period && <ClearPeriodChip period={period} onClear={() => setPeriod(undefined)} />}
    >
      <DocumentList kind={kind} period={period} />
    </Screen>
  );
}
