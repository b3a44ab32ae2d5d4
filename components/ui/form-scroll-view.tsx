import { createContext, type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/theme';

import { useContentPadding } from './screen';

/** Each invalid Field calls this after a submit. The first caller is scrolled into view. */
export const RevealFieldContext = createContext<((field: View) => void) | null>(null);

interface FormScrollViewProps {
  submitCount: number;
  children: ReactNode;
}

export function FormScrollView({ submitCount, children }: FormScrollViewProps): ReactElement {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const revealedSubmitCount = useRef(0);

  function revealField(field: View): void {
    if (revealedSubmitCount.current === submitCount || !contentRef.current) return;
    revealedSubmitCount.current = submitCount;
    field.measureLayout(contentRef.current, (_left, top) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, top - 2 * SPACING.xxl) });
    });
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={SPACING.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentPadding()}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg } });
