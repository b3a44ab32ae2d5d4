import { create } from 'zustand';

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

interface SnackbarState {
  message: SnackbarMessage | null;
  /** Increases with each message, so that each gets its full duration. */
  messageId: number;
}

export const useSnackbarStore = create<SnackbarState>(() => ({ message: null, messageId: 0 }));

export function showSnackbar(message: SnackbarMessage): void {
  useSnackbarStore.setState(({ messageId }) => ({ message, messageId: messageId + 1 }));
}

export function dismissSnackbar(): void {
  useSnackbarStore.setState({ message: null });
}
