import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentLines } from '@/components/balances/payment-lines';
import { OverLimitNotice } from '@/components/subscription/over-limit-notice';
import { AmountLine } from '@/components/ui/amount-line';
import { Card, Divider, RowGroup } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { ScreenContent } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SIZES } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import type { DocumentSummary } from '@/lib/stock/document-queries';
import { formatQuantity } from '@/lib/stock/quantity';
import type { ProductMovement } from '@/lib/stock/source-movements';
import { formatUnitPrice } from '@/lib/stock/unit-price';

import { DocumentHeaderCard } from './document-header-card';
import { PRODUCT_ICONS } from './stock-icons';

function LineRow({ movement }: { movement: ProductMovement }): ReactElement {
  const navigation = useNavigation();
  const { formatMoney, locale } = useFormatter();
  const { product, currency, qty_milli: qtyMilli, total_minor: totalMinor } = movement;
  const priceText = formatUnitPrice({ totalMinor, qtyMilli, currency }, locale);
  return (
    <ListRow
      plain
      leading={<IconTile icon={PRODUCT_ICONS[product.icon]} size={SIZES.compactControl} />}
      title={product.name}
      subtitle={`${formatQuantity(qtyMilli, product.unit, locale)} × ${priceText}`}
      amount={formatMoney(totalMinor, currency)}
      onPress={() => navigation.navigate('ProductCard', { productId: product.id })}
    />
  );
}

function ProfitSection({ sale }: { sale: DocumentSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const isLoss = (sale.profitMinor ?? 0) < 0;
  const formatAmount = (amountMinor: number | null): string =>
    amountMinor === null ? t('stock.documents.noRate') : formatMoney(amountMinor, sale.currency);
  return (
    <Section title={t('stock.documents.profitSection')}>
      <Card>
        <AmountLine label={t('stock.documents.cost')} amount={formatAmount(sale.costMinor)} />
        <AmountLine
          emphasis="section"
          label={t('stock.documents.profit')}
          amount={formatAmount(sale.profitMinor)}
          color={isLoss ? 'error' : 'primary'}
        />
      </Card>
    </Section>
  );
}

export function DocumentDetails({ document }: { document: DocumentSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { totalMinor, currency } = document;
  return (
    <ScreenContent>
      <OverLimitNotice rowId={document.id} />
      <DocumentHeaderCard document={document} />
      <Section title={t('stock.documents.linesSection')}>
        <RowGroup>
          {document.movements.map((movement) => (
            <LineRow key={movement.line_index} movement={movement} />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('balances.payment.title')}>
        <Card>
          <AmountLine
            emphasis="amount"
            label={t('common.total')}
            amount={formatMoney(totalMinor, currency)}
          />
          <Divider />
          <PaymentLines
            link={{ document_id: document.id }}
            chargeMinor={totalMinor}
            currency={currency}
            clientId={document.client_id}
          />
        </Card>
      </Section>
      {document.kind === 'sale' && <ProfitSection sale={document} />}
    </ScreenContent>
  );
}
