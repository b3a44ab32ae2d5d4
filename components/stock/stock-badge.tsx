import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import type { StockWarning } from '@/lib/stock/products';

export function StockBadge({ warning }: { warning: StockWarning }): ReactElement {
  const { t } = useTranslation();
  const color = warning === 'low' ? 'warning' : 'error';
  return <Badge label={t(`stock.warnings.${warning}`)} color={color} />;
}
