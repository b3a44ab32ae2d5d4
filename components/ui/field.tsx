import { type ReactElement, type ReactNode, use, useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { RevealFieldContext } from './form-scroll-view';
import { Row } from './stack';
import { Text } from './text';

const MIN_FIELD_WIDTH = 120;

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** Shares the width of a FieldRow equally. */
  fill?: boolean;
}

/** A label above an input, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  fill,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const styles = useFieldStyles();
  const viewRef = useRef<View>(null);
  const revealField = use(RevealFieldContext);
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  const message = error ?? hint;

  useEffect(() => {
    if (error && viewRef.current) revealField?.(viewRef.current);
  }, [error, revealField]);

  return (
    <View
      ref={viewRef}
      collapsable={false}
      style={[styles.field, fill && [styles.fill, { flexBasis }]]}
    >
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      {children}
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'secondaryText'}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}

/** Puts `fill` fields side by side, and stacks them when large text leaves too little room. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap gap="sm" align="flex-start">
      {children}
    </Row>
  );
}

export const useFieldStyles = createStyles(({ colors }) => ({
  field: { gap: SPACING.xs },
  fill: { flexGrow: 1, flexShrink: 1 },

  box: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  surfaceBox: { backgroundColor: colors.surface },
  focusedBox: { borderColor: colors.primary },
  warningBox: { borderColor: colors.warning },
  invalidBox: { borderColor: colors.error },
}));
