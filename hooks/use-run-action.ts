import { describeError, isUnexpectedError } from '@/lib/errors/describe-error';

import { showSnackbar } from './feedback/snackbar-store';
import { useDependencies } from './use-dependencies';

/** Returns a function that runs a user's action, shows its failure, and reports its success. */
export function useRunAction(): (action: () => Promise<unknown>) => Promise<boolean> {
  const { reportError } = useDependencies();
  return async (action) => {
    try {
      await action();
      return true;
    } catch (error) {
      if (isUnexpectedError(error)) reportError(error);
      showSnackbar({ text: describeError(error) });
      return false;
    }
  };
}
