import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';

import type { Formatter } from '@/lib/format/formatter';

export const FormatterContext = createContext<Formatter | null>(null);

export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  invariant(formatter, 'useFormatter requires a FormatterContext provider');
  return formatter;
}
