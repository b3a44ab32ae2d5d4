import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Portal, Snackbar } from 'react-native-paper';

import { RADIUS, SIZES } from '@/constants/theme';
import { dismissSnackbar, useSnackbarStore } from '@/hooks/feedback/snackbar-store';

import { ConfirmationDialog } from './confirmation-dialog';

const SNACKBAR_DURATION_MS = 6_000;
/** Clears the tab bar, or one row of footer buttons. */
const SNACKBAR_BOTTOM_OFFSET = 68;

function SnackbarHost(): ReactElement | null {
  const { message, messageId } = useSnackbarStore();
  if (!message) return null;
  return (
    <KeyboardStickyView pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <Snackbar
        key={messageId}
        visible
        duration={SNACKBAR_DURATION_MS}
        action={message.action}
        onDismiss={dismissSnackbar}
        wrapperStyle={styles.snackbarWrapper}
        style={styles.snackbar}
      >
        {message.text}
      </Snackbar>
    </KeyboardStickyView>
  );
}

/**
 * Wraps every stack screen. A native modal covers the root view, so each screen has its own
 * gesture root and portal host, and the focused one shows the dialog and the snackbar.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <GestureHandlerRootView>
      <Portal.Host>
        {children}
        {isFocused && <ConfirmationDialog />}
      </Portal.Host>
      {isFocused && <SnackbarHost />}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  snackbarWrapper: {
    bottom: SNACKBAR_BOTTOM_OFFSET,
    maxWidth: SIZES.contentMaxWidth,
    alignSelf: 'center',
  },
  snackbar: { borderRadius: RADIUS.control },
});
