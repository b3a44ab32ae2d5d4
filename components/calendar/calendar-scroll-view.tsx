import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/floating-button';
import { SPACING } from '@/constants/theme';
import { useGutter } from '@/hooks/use-gutter';

/** Scrolling content that clears the calendar's floating button. */
export function CalendarScrollView({ children }: { children: ReactNode }): ReactElement {
  const style = {
    gap: SPACING.md,
    paddingHorizontal: useGutter(),
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  };
  return <ScrollView contentContainerStyle={style}>{children}</ScrollView>;
}
