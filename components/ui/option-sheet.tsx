import { partition } from 'es-toolkit';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';
import { normalizeText } from '@/lib/text/normalize-text';

import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { NoResults } from './no-results';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { SheetList } from './sheet-list';
import { Column } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

const MAX_OPTIONS_WITHOUT_SEARCH = 15;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value?: Value;
  onSelect: (value: Value) => void;
  /** Also called after a selection. */
  onDismiss: () => void;
  footer?: ReactNode;
}

/** Picks one of `options`. A long list gets a search field, and starts with the selection. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onDismiss,
  footer,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  const renderOption = (option: Option<Value>): ReactElement => (
    <Touchable
      key={String(option.value)}
      role="radio"
      aria-checked={option.value === value}
      accessibilityLabel={option.label}
      accessibilityHint={option.description}
      style={styles.option}
      onPress={() => {
        onDismiss();
        onSelect(option.value);
      }}
    >
      {option.icon && <IconTile icon={option.icon} />}
      <Column fill>
        <Text variant="rowTitle" color={option.value === value ? 'primary' : 'text'}>
          {option.label}
        </Text>
        {option.description ? (
          <Text variant="caption" color="secondaryText">
            {option.description}
          </Text>
        ) : null}
      </Column>
      {option.value === value && <Icon name="check" color="primary" />}
    </Touchable>
  );

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onDismiss={onDismiss}>
        <View role="radiogroup">{options.map(renderOption)}</View>
        {footer}
      </Sheet>
    );
  }

  const matchingOptions = options.filter(({ label, description = '' }) =>
    normalizeText(`${label} ${description}`).includes(normalizeText(query)),
  );
  return (
    <Sheet fullHeight title={title} onDismiss={onDismiss}>
      <SearchField placeholder={t('common.search')} value={query} onChangeText={setQuery} />
      <SheetList
        data={partition(matchingOptions, (option) => option.value === value).flat()}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={<NoResults query={query} onClear={() => setQuery('')} />}
      />
      {footer}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: SIZES.button,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
});
