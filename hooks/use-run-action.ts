import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useRef } from 'react';
import { Keyboard } from 'react-native';

import { describeError, isUnexpectedError } from '@/lib/errors/describe-error';
import { DocumentLimitError } from '@/lib/subscription/document-usage';

import {
  dismissSnackbar,
  showSnackbar,
  type SnackbarMessage,
  useSnackbarStore,
} from './feedback/snackbar-store';
import { useDependencies } from './use-dependencies';

/**
 * Returns a function that runs a user's action, shows its failure, and reports its success.
 * At the document limit it opens Subscription over the current screen, which keeps its draft.
 */
export function useRunAction(): (action: () => Promise<unknown>) => Promise<boolean> {
  const { reportError } = useDependencies();
  // Unlike useNavigation, this allows a caller outside the navigator, such as the app lock.
  const navigation = use(NavigationContainerRefContext);
  const lastFailure = useRef<SnackbarMessage>(undefined);
  return async (action) => {
    if (useSnackbarStore.getState().message === lastFailure.current) dismissSnackbar();
    try {
      await action();
      return true;
    } catch (error) {
      if (error instanceof DocumentLimitError && navigation) {
        Keyboard.dismiss();
        navigation.navigate('Subscription', { hasDraft: true });
        return false;
      }
      if (isUnexpectedError(error)) reportError(error);
      lastFailure.current = { text: describeError(error) };
      showSnackbar(lastFailure.current);
      return false;
    }
  };
}
