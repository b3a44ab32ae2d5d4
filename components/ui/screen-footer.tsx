import { createContext, type ReactElement, type ReactNode, use, useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useGutter } from '@/hooks/use-gutter';
import { createStyles } from '@/hooks/use-theme';

import { Column } from './stack';

/** Receives the footer's height above the bottom inset, so that the snackbar can clear it. */
export const FooterHeightContext = createContext<((height: number) => void) | null>(null);

export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reportHeight = use(FooterHeightContext);
  const padding = {
    paddingHorizontal: useGutter(),
    paddingBottom: Math.max(insets.bottom, SPACING.md),
  };

  useEffect(() => () => reportHeight?.(0), [reportHeight]);

  return (
    <Column
      gap="sm"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height - insets.bottom)}
      style={[styles.footer, padding]}
    >
      {children}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
