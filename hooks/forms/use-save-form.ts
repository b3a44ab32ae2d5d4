import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import type { z } from 'zod';

import { useRunAction } from '@/hooks/use-run-action';

import { type EditedData, useConfirmOverwrite } from './use-confirm-overwrite';

/** The result of an `onSave` that the owner cancelled, such as in a dialog. The form stays open. */
export const SAVE_CANCELLED = Symbol('SAVE_CANCELLED');

export interface SaveFormOptions<Values extends FieldValues, Output> extends EditedData {
  /** A function when one field's rules depend on another, as an amount's do on its currency. */
  schema: z.ZodType<Output, Values> | ((values: Values) => z.ZodType<Output, Values>);
  defaultValues: NoInfer<Values>;
  /** A rejection is shown to the owner, and the input is kept. */
  onSave: (output: Output) => Promise<unknown>;
}

export interface SaveForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  save: () => Promise<void>;
  isSaving: boolean;
  isSaved: boolean;
}

/** A validated form that saves successfully at most once. */
export function useSaveForm<Values extends FieldValues, Output>(
  options: SaveFormOptions<Values, Output>,
): SaveForm<Values, Output> {
  const runAction = useRunAction();
  const confirmOverwrite = useConfirmOverwrite(options);
  const form = useForm<Values, unknown, Output>({
    resolver(values, context, resolverOptions) {
      const schema = typeof options.schema === 'function' ? options.schema(values) : options.schema;
      return zodResolver(schema)(values, context, resolverOptions);
    },
    defaultValues: options.defaultValues as DefaultValues<Values>,
  });
  const { isSubmitting } = useFormState({ control: form.control });
  const [isSaved, setIsSaved] = useState(false);
  // A second tap can arrive before the render that disables Save.
  const isSaveLocked = useRef(false);

  async function saveOutput(output: Output): Promise<void> {
    if (isSaveLocked.current) return;
    isSaveLocked.current = true;
    let hasSucceeded = false;
    await runAction(async () => {
      hasSucceeded =
        (await confirmOverwrite()) && (await options.onSave(output)) !== SAVE_CANCELLED;
    });
    isSaveLocked.current = hasSucceeded;
    setIsSaved(hasSucceeded);
  }

  return {
    form,
    save: () => form.handleSubmit(saveOutput)(),
    isSaving: isSubmitting || isSaved,
    isSaved,
  };
}
