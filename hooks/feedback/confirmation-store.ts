import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Confirmation extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmationStore = create<{ confirmation: Confirmation | null }>(() => ({
  confirmation: null,
}));

/** Opens the confirmation dialog, and resolves with the owner's answer. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  Keyboard.dismiss();
  resolveConfirmation(false);
  return new Promise((resolve) => {
    useConfirmationStore.setState({ confirmation: { ...options, resolve } });
  });
}

export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().confirmation?.resolve(isConfirmed);
  useConfirmationStore.setState({ confirmation: null });
}
