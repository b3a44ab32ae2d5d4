import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PriceListButton } from '@/components/reports/share-buttons';
import { ServiceList } from '@/components/services/service-list';
import { DocumentKindChips } from '@/components/stock/document-kind-chips';
import { DocumentList } from '@/components/stock/document-list';
import { NewDocumentButtons } from '@/components/stock/new-document-buttons';
import { ProductList } from '@/components/stock/product-list';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useProducts } from '@/hooks/stock/use-products';
import type { DocumentKind } from '@/lib/db/schema/stock';

const SECTIONS = ['services', 'goods', 'documents'] as const;

export function CatalogScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const productsQuery = useProducts();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('services');
  const [isArchived, setIsArchived] = useState(false);
  const [query, setQuery] = useState('');
  const [documentKind, setDocumentKind] = useState<DocumentKind>();
  const isGoods = section === 'goods';

  const actions = section !== 'documents' && (
    <>
      {!isArchived && <PriceListButton />}
      <IconButton
        icon="archive-outline"
        variant={isArchived ? 'primary' : 'outlined'}
        accessibilityLabel={t(isArchived ? 'common.hideArchived' : 'common.showArchived')}
        onPress={() => setIsArchived(!isArchived)}
      />
      <IconButton
        icon="plus"
        variant="primary"
        accessibilityLabel={t(isGoods ? 'stock.products.newTitle' : 'services.newTitle')}
        onPress={() => navigation.navigate(isGoods ? 'ProductEditor' : 'ServiceEditor')}
      />
    </>
  );
  const toolbar = (
    <>
      <SegmentedControl
        options={SECTIONS.map((value) => ({ value, label: t(`stock.catalog.${value}`) }))}
        value={section}
        onChange={(newSection) => {
          setSection(newSection);
          setIsArchived(false);
        }}
      />
      {isGoods && Boolean(productsQuery.data?.length) && (
        <SearchField
          placeholder={t('stock.products.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {section === 'documents' && (
        <>
          <NewDocumentButtons />
          <DocumentKindChips value={documentKind} onChange={setDocumentKind} />
        </>
      )}
    </>
  );
  return (
    <Screen
      kind="tab"
      title={t(isArchived ? 'common.archived' : 'common.tabs.Catalog')}
      actions={actions}
      toolbar={toolbar}
    >
      {section === 'services' && <ServiceList isArchived={isArchived} />}
      {isGoods && (
        <QueryView query={productsQuery}>
          {(allProducts) => (
            <ProductList
              allProducts={allProducts}
              isArchived={isArchived}
              query={query}
              onClearQuery={() => setQuery('')}
            />
          )}
        </QueryView>
      )}
      {section === 'documents' && <DocumentList key={documentKind} kind={documentKind} />}
    </Screen>
  );
}
