import type { ReactElement } from 'react';

import { usePendingAction } from '@/hooks/use-pending-action';

import { Button, type ButtonProps } from './button';

interface ActionButtonProps extends Omit<ButtonProps, 'onPress'> {
  action: () => Promise<unknown>;
}

/** A row's button, which shows progress while `action` runs and then any failure. */
export function ActionButton({ action, ...props }: ActionButtonProps): ReactElement {
  const { start, isPending } = usePendingAction(action);
  return <Button compact variant="tonal" {...props} loading={isPending} onPress={start} />;
}
