import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SIZES } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useRelativeDate } from '@/hooks/use-relative-date';
import type { StatementEntry } from '@/lib/balances/statement';
import type { LedgerEntryKind } from '@/lib/db/schema/balances';

import { getBalanceStatus } from './balance-status';

const ENTRY_ICONS: Record<LedgerEntryKind, IconName> = {
  appointment: 'calendar-check-outline',
  fee: 'calendar-remove-outline',
  sale: 'cart-outline',
  payment: 'cash',
};

export function StatementRow({ entry }: { entry: StatementEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const formatRelativeDate = useRelativeDate();
  const { kind, source_id, currency, balanceMinor } = entry;
  const reducesBalance = entry.amount_minor < 0;

  function openSource(): void {
    if (kind === 'payment') {
      const parameters = { clientId: entry.client_id, transactionId: source_id };
      navigation.navigate('SettlementEditor', parameters);
    } else if (kind === 'sale') {
      navigation.navigate('DocumentDetail', { documentId: source_id });
    } else {
      navigation.navigate('AppointmentDetail', { appointmentId: source_id });
    }
  }

  return (
    <ListRow
      leading={
        <IconTile
          icon={ENTRY_ICONS[kind]}
          color={reducesBalance ? 'success' : 'secondaryText'}
          size={SIZES.compactControl}
        />
      }
      title={entry.title}
      subtitle={compact([formatRelativeDate(entry.date), entry.detail]).join(' · ')}
      amount={formatMoney(entry.amount_minor, currency)}
      amountColor={reducesBalance ? 'success' : 'text'}
      amountCaption={t(`balances.statement.balance.${getBalanceStatus(balanceMinor)}`, {
        amount: formatMoney(Math.abs(balanceMinor), currency),
      })}
      onPress={openSource}
    />
  );
}
