import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { NoResults } from '@/components/ui/no-results';
import { QueryView } from '@/components/ui/query-view';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { SheetList } from '@/components/ui/sheet-list';
import { useProducts } from '@/hooks/stock/use-products';
import { searchProducts, type StockedProduct } from '@/lib/stock/products';

import { ProductRow } from './product-row';

interface ProductPickerSheetProps {
  onSelect: (product: StockedProduct) => void;
  onDismiss: () => void;
}

function ProductPickerSheet({ onSelect, onDismiss }: ProductPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const name = query.trim();
  const emptyState = name ? (
    <NoResults query={name} onClear={() => setQuery('')} />
  ) : (
    <EmptyState
      icon="package-variant-closed"
      title={t('stock.products.empty.title')}
      message={t('stock.products.empty.message')}
    />
  );
  return (
    <Sheet fullHeight title={t('stock.products.pick')} onDismiss={onDismiss}>
      <SearchField placeholder={t('stock.products.search')} value={query} onChangeText={setQuery} />
      <Button
        variant="tonal"
        icon="plus"
        label={t('stock.products.newTitle')}
        onPress={() => navigation.navigate('ProductEditor', { name })}
      />
      <QueryView query={useProducts()}>
        {(allProducts) => (
          <SheetList
            data={searchProducts(allProducts, { query, isArchived: false })}
            keyExtractor={(product) => product.id}
            ListEmptyComponent={emptyState}
            renderItem={({ item }) => (
              <ProductRow plain product={item} onPress={() => onSelect(item)} />
            )}
          />
        )}
      </QueryView>
    </Sheet>
  );
}

interface AddProductButtonProps {
  label: string;
  onSelect: (product: StockedProduct) => void;
}

/** Opens a picker of the active products. */
export function AddProductButton({ label, onSelect }: AddProductButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="text"
        icon="plus"
        label={label}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <ProductPickerSheet
          onDismiss={() => setIsOpen(false)}
          onSelect={(product) => {
            setIsOpen(false);
            onSelect(product);
          }}
        />
      )}
    </>
  );
}
