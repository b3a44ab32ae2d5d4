import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateAndCurrencyFields } from '@/components/balances/date-and-currency-fields';
import { PaymentFields } from '@/components/balances/payment-fields';
import { Card } from '@/components/ui/card';
import { EditorScreen } from '@/components/ui/editor-screen';
import { Section } from '@/components/ui/section';
import { FormTextField } from '@/components/ui/text-field';
import { useRateDownload } from '@/hooks/rates/use-rates';
import { type DocumentEditorOptions, useDocumentEditor } from '@/hooks/stock/use-document-editor';
import { useProducts } from '@/hooks/stock/use-products';
import { useFormatter } from '@/hooks/use-formatter';
import { buildDocumentTerms } from '@/lib/stock/document-form';
import { changeLineCurrency } from '@/lib/stock/line-form';

import { LinesSection } from './lines-section';
import { SaleClientField } from './sale-client-field';

export function DocumentEditor({
  title,
  ...options
}: DocumentEditorOptions & { title: string }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, locale } = useFormatter();
  const editor = useDocumentEditor(options);
  const { data: allProducts = [] } = useProducts();
  const { control, setValue } = editor.form;
  const [client_id, currency, date, lines] = useWatch({
    control,
    name: ['client_id', 'currency', 'date', 'lines'],
  });
  const terms = buildDocumentTerms({ client_id, currency, lines }, options.context, locale);
  const isSale = options.kind === 'sale';
  useRateDownload([currency], date);

  function repriceLines(newCurrency: string): void {
    const change = { kind: options.kind, currency: newCurrency, previousCurrency: currency };
    const newLines = lines.map((line) => {
      const product = allProducts.find(({ id }) => id === line.product_id);
      return product ? changeLineCurrency(line, product, change, locale) : line;
    });
    setValue('lines', newLines);
  }

  return (
    <EditorScreen title={title} editor={editor}>
      <Section title={t('common.details')}>
        <Card>
          {isSale ? (
            <SaleClientField />
          ) : (
            <FormTextField
              control={control}
              name="supplier_name"
              label={t('stock.documents.supplier')}
              placeholder={t('stock.optional')}
              autoCapitalize="words"
            />
          )}
          <DateAndCurrencyFields
            currencyLabel={t('common.currency')}
            onCurrencyChange={repriceLines}
          />
        </Card>
      </Section>
      <LinesSection
        totalText={formatMoney(terms.totalMinor, currency)}
        savedSale={isSale ? options.context.savedDocument : null}
      />
      <Section title={t('balances.payment.title')}>
        <Card>
          <PaymentFields terms={terms} clientId={client_id} date={date} />
        </Card>
      </Section>
    </EditorScreen>
  );
}
