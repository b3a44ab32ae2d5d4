import type { ReactElement } from 'react';

import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';

import { Text, type TextProps } from './text';

const MAX_LARGE_TITLE_LENGTH = 24;

/** The name beside the avatar or icon of a detail screen's first card. */
export function CardTitle(props: TextProps & { children: string }): ReactElement {
  const isSmall = useIsNarrowWindow() || props.children.length > MAX_LARGE_TITLE_LENGTH;
  return <Text variant={isSmall ? 'section' : 'screenTitle'} {...props} />;
}
