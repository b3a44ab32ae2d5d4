import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/hooks/feedback/confirmation-store';

import { type SaveForm, type SaveFormOptions, useSaveForm } from './use-save-form';

export interface EditorForm<Values extends FieldValues, Output> extends SaveForm<Values, Output> {
  submitCount: number;
  /** Closes without asking about unsaved edits, such as after deleting the row. */
  close: () => void;
}

interface EditorFormOptions<Values extends FieldValues, Output> extends SaveFormOptions<
  Values,
  Output
> {
  /** Whether the editor has unsaved edits outside the form's values, such as photos. */
  hasExternalEdits?: boolean;
}

/** The form of an editor screen, which closes after a save and asks before discarding edits. */
export function useEditorForm<Values extends FieldValues, Output>(
  options: EditorFormOptions<Values, Output>,
): EditorForm<Values, Output> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveForm = useSaveForm(options);
  const { isDirty, submitCount } = useFormState({ control: saveForm.form.control });
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  const isClosing = isCloseRequested || saveForm.isSaved;
  const hasEdits = options.hasExternalEdits || isDirty;

  usePreventRemove(hasEdits && !isClosing, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return { ...saveForm, submitCount, close: () => setIsCloseRequested(true) };
}
