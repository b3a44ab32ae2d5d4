import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SIZES } from '@/constants/theme';
import { useOpenMovementSource } from '@/hooks/stock/use-open-movement-source';
import { useFormatter } from '@/hooks/use-formatter';
import { useRelativeDate } from '@/hooks/use-relative-date';
import type { StockMovement } from '@/lib/db/schema/stock';
import { formatQuantity } from '@/lib/stock/quantity';

import { MOVEMENT_ICONS } from './stock-icons';

interface MovementRowProps {
  movement: StockMovement;
  unit: string;
  detail: string;
}

export function MovementRow({ movement, unit, detail }: MovementRowProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const formatRelativeDate = useRelativeDate();
  const openSource = useOpenMovementSource();
  const isIncoming = movement.qty_change_milli > 0;
  const remainingQuantity = formatQuantity(movement.stock_qty_milli, '', locale);
  return (
    <ListRow
      leading={
        <IconTile
          icon={MOVEMENT_ICONS[movement.kind]}
          color={isIncoming ? 'success' : 'secondaryText'}
          size={SIZES.compactControl}
        />
      }
      title={t(`stock.movementKinds.${movement.kind}`)}
      subtitle={compact([formatRelativeDate(movement.date), detail]).join(' · ')}
      amount={`${isIncoming ? '+' : ''}${formatQuantity(movement.qty_change_milli, unit, locale)}`}
      amountColor={isIncoming ? 'success' : 'text'}
      amountCaption={t('stock.products.remaining', { quantity: remainingQuantity })}
      onPress={() => openSource(movement)}
    />
  );
}
