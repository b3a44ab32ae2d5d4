import { create } from 'zustand';

const SNACKBAR_DURATION_MS = 6_000;

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

interface SnackbarState {
  message: SnackbarMessage | null;
  /** Increases with each message, so that each is animated and announced. */
  messageId: number;
}

export const useSnackbarStore = create<SnackbarState>(() => ({ message: null, messageId: 0 }));

// Each screen mounts its own snackbar, so a timer in that component would restart on navigation.
let dismissalTimer: ReturnType<typeof setTimeout> | undefined;

export function showSnackbar(message: SnackbarMessage): void {
  clearTimeout(dismissalTimer);
  dismissalTimer = setTimeout(dismissSnackbar, SNACKBAR_DURATION_MS);
  useSnackbarStore.setState(({ messageId }) => ({ message, messageId: messageId + 1 }));
}

export function dismissSnackbar(): void {
  useSnackbarStore.setState({ message: null });
}
