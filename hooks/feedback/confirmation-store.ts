import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { t } from '@/lib/i18n';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Question extends ConfirmationOptions {
  /** Adds a second way to proceed. */
  alternativeLabel?: string;
}

type Answer = 'confirm' | 'alternative' | 'cancel';

interface Confirmation extends Question {
  resolve: (answer: Answer) => void;
}

export const useConfirmationStore = create<{ confirmation: Confirmation | null }>(() => ({
  confirmation: null,
}));

/** Opens the confirmation dialog, and resolves with the owner's answer. */
export function requestAnswer(question: Question): Promise<Answer> {
  Keyboard.dismiss();
  resolveConfirmation('cancel');
  return new Promise((resolve) => {
    useConfirmationStore.setState({ confirmation: { ...question, resolve } });
  });
}

export async function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  return (await requestAnswer(options)) === 'confirm';
}

export function confirmDeletion(
  text: Pick<ConfirmationOptions, 'title' | 'message'>,
): Promise<boolean> {
  return requestConfirmation({ ...text, confirmLabel: t('common.delete'), isDestructive: true });
}

export function resolveConfirmation(answer: Answer): void {
  useConfirmationStore.getState().confirmation?.resolve(answer);
  useConfirmationStore.setState({ confirmation: null });
}
