import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { Divider } from './card';
import { List } from './list';

/** A virtualized list of plain rows inside a full-height Sheet. */
export function SheetList<Item>(props: FlashListProps<Item>): ReactElement {
  return <List ItemSeparatorComponent={Divider} contentContainerStyle={undefined} {...props} />;
}
