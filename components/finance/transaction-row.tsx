import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { type ColorName, SIZES } from '@/constants/theme';
import { useOpenTransaction } from '@/hooks/finance/use-open-transaction';
import { useFormatter } from '@/hooks/use-formatter';
import { formatSignedMoney } from '@/lib/finance/signed-money';
import {
  type SplitSelection,
  sumSelectedSplits,
  type TransactionEntry,
} from '@/lib/finance/transaction-list';

interface Appearance {
  icon: IconName;
  iconColor: ColorName;
  amountColor: ColorName;
}

function getAppearance({ type, amount_minor }: TransactionEntry): Appearance {
  if (type === 'transfer') {
    return { icon: 'swap-horizontal', iconColor: 'secondaryText', amountColor: 'secondaryText' };
  }
  return type === 'expense' || amount_minor < 0
    ? { icon: 'arrow-top-right', iconColor: 'warning', amountColor: 'text' }
    : { icon: 'arrow-bottom-left', iconColor: 'success', amountColor: 'success' };
}

interface TransactionRowProps {
  entry: TransactionEntry;
  /** Shows only the amount of these splits. */
  selection?: SplitSelection;
}

export function TransactionRow({ entry, selection }: TransactionRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const openTransaction = useOpenTransaction();
  const { icon, iconColor, amountColor } = getAppearance(entry);
  const amountMinor = selection ? sumSelectedSplits(entry, selection) : entry.amount_minor;
  const signedMinor = entry.type === 'expense' ? -amountMinor : amountMinor;
  const totalText = formatter.formatMoney(entry.amount_minor, entry.currency);
  const signedText = formatSignedMoney(signedMinor, entry.currency, formatter);
  const isPartial = amountMinor !== entry.amount_minor;
  const tileIcon = entry.splits.length > 1 ? 'call-split' : icon;
  return (
    <ListRow
      plain
      leading={<IconTile round size={SIZES.touchTarget} icon={tileIcon} color={iconColor} />}
      title={entry.title}
      subtitle={entry.subtitle}
      amount={entry.type === 'transfer' ? totalText : signedText}
      amountColor={amountColor}
      amountCaption={isPartial ? t('finance.partOfTotal', { total: totalText }) : undefined}
      onPress={() => openTransaction(entry)}
    />
  );
}
