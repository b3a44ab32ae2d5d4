import { useMutation } from '@tanstack/react-query';

import { useRunAction } from './use-run-action';

interface PendingAction<Input> {
  start: (input: Input) => void;
  isPending: boolean;
}

/** Runs `action` through `useRunAction`, for a control that shows progress in the meantime. */
export function usePendingAction<Input = void>(
  action: (input: Input) => Promise<unknown>,
): PendingAction<Input> {
  const runAction = useRunAction();
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => runAction(() => action(input)),
  });
  return { start: mutate, isPending };
}
