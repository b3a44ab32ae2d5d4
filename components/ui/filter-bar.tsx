import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useGutter } from '@/hooks/use-gutter';

/** A toolbar row of chips that scrolls to the screen's edges. */
export function FilterBar({ children }: { children: ReactNode }): ReactElement {
  const gutter = useGutter();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -gutter }}
      contentContainerStyle={{ flexGrow: 1, gap: SPACING.sm, paddingHorizontal: gutter }}
    >
      {children}
    </ScrollView>
  );
}
