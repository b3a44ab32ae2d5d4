import { type ReactElement, useTransition } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';
import { useRunAction } from '@/hooks/use-run-action';

interface ActionButtonProps extends Omit<ButtonProps, 'onPress'> {
  action: () => Promise<unknown>;
}

/** A row's button, which shows progress while `action` runs and then any failure. */
export function ActionButton({ action, ...props }: ActionButtonProps): ReactElement {
  const runAction = useRunAction();
  const [isPending, startTransition] = useTransition();
  const startAction = (): void =>
    startTransition(async () => {
      await runAction(action);
    });
  return <Button compact variant="tonal" {...props} loading={isPending} onPress={startAction} />;
}
