import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Portal, Snackbar } from 'react-native-paper';

import { RADIUS, SIZES } from '@/constants/theme';
import { dismissSnackbar, useSnackbarStore } from '@/hooks/feedback/snackbar-store';

import { ConfirmationDialog } from './confirmation-dialog';
import { FooterHeightContext } from './screen-footer';

/** Clears the tab bar. */
const SNACKBAR_MIN_OFFSET = 68;

function SnackbarHost({ footerHeight }: { footerHeight: number }): ReactElement | null {
  const { message, messageId } = useSnackbarStore();
  if (!message) return null;
  return (
    <KeyboardStickyView pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <Snackbar
        key={messageId}
        visible
        duration={Infinity}
        action={message.action}
        onDismiss={dismissSnackbar}
        wrapperStyle={[
          styles.snackbarWrapper,
          { bottom: Math.max(footerHeight, SNACKBAR_MIN_OFFSET) },
        ]}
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
  const [footerHeight, setFooterHeight] = useState(0);
  // A snackbar follows the owner back from an editor, but not forward to a new screen.
  useEffect(dismissSnackbar, []);
  return (
    <GestureHandlerRootView>
      <Portal.Host>
        <FooterHeightContext value={setFooterHeight}>{children}</FooterHeightContext>
        {isFocused && <ConfirmationDialog />}
      </Portal.Host>
      {isFocused && <SnackbarHost footerHeight={footerHeight} />}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  snackbarWrapper: { maxWidth: SIZES.contentMaxWidth, alignSelf: 'center' },
  snackbar: { borderRadius: RADIUS.control },
});
