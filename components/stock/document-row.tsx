import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OverLimitBadge } from '@/components/subscription/over-limit-notice';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SIZES } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useRelativeDate } from '@/hooks/use-relative-date';
import type { DocumentSummary } from '@/lib/stock/document-queries';

import { MovementRow } from './movement-row';
import { MOVEMENT_ICONS } from './stock-icons';

interface DocumentRowProps {
  document: DocumentSummary;
  /** For a list of one client's sales. */
  hidesCounterparty?: boolean;
}

export function DocumentRow({
  document,
  hidesCounterparty,
}: DocumentRowProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const formatRelativeDate = useRelativeDate();
  const { kind, currency, movements, profitMinor } = document;

  if (kind === 'adjustment') {
    const [movement] = movements;
    if (!movement) return null;
    const { unit, name } = movement.product;
    return <MovementRow movement={movement} unit={unit} detail={name} />;
  }

  const dateText = formatRelativeDate(document.date);
  const productNames = movements.map((movement) => movement.product.name).join(', ');
  const profitText =
    profitMinor === null
      ? undefined
      : t(profitMinor < 0 ? 'stock.documents.lossAmount' : 'stock.documents.profitAmount', {
          amount: formatMoney(Math.abs(profitMinor), currency),
        });
  return (
    <ListRow
      leading={
        <IconTile
          icon={MOVEMENT_ICONS[kind]}
          color={kind === 'sale' ? 'primary' : 'warning'}
          size={SIZES.compactControl}
        />
      }
      title={hidesCounterparty ? productNames : document.title}
      subtitle={hidesCounterparty ? dateText : `${dateText} · ${productNames}`}
      trailing={<OverLimitBadge rowId={document.id} />}
      amount={formatMoney(kind === 'sale' ? document.totalMinor : -document.totalMinor, currency)}
      amountCaption={profitText}
      onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}
    />
  );
}
