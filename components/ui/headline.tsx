import type { ReactElement } from 'react';

import { useCardLineLength } from '@/hooks/use-card-line-length';

import { Text, type TextProps } from './text';

/** Largest first. */
const VARIANTS = ['amount', 'screenTitle', 'section', 'rowTitle', 'control'] as const;

interface HeadlineProps extends Omit<TextProps, 'variant'> {
  maxVariant?: (typeof VARIANTS)[number];
  children: string;
}

/** A card's main figure, in the largest text style that keeps it on one line. */
export function Headline({ maxVariant = 'amount', ...props }: HeadlineProps): ReactElement {
  const getLineLength = useCardLineLength();
  const variant = VARIANTS.slice(VARIANTS.indexOf(maxVariant)).find(
    (name) => props.children.length <= getLineLength(name),
  );
  return (
    <Text
      {...props}
      variant={variant ?? 'badge'}
      tabular
      style={[{ maxWidth: '100%' }, props.style]}
    />
  );
}
