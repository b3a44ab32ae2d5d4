import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { FormTextField } from '@/components/ui/text-field';
import { useSaveForm } from '@/hooks/forms/use-save-form';
import { useWorkspace } from '@/hooks/use-workspace';
import type { Db } from '@/lib/db/database';
import { nameField } from '@/lib/forms/fields';
import type { Writer } from '@/lib/sync/writer';

interface NodeNameSheetProps {
  title: string;
  initialName?: string;
  /** Reads the stored name that `saveName` overwrites. */
  readName?: (db: Db) => Promise<string | undefined>;
  saveName: (writer: Writer, name: string) => Promise<unknown>;
  onDismiss: () => void;
}

export function NodeNameSheet({ saveName, onDismiss, ...props }: NodeNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { form, save, isSaving } = useSaveForm({
    schema: z.object({ name: nameField }),
    defaultValues: { name: props.initialName ?? '' },
    readEditedValue: props.readName,
    onSave: ({ name }) => store.write((writer) => saveName(writer, name)).then(onDismiss),
  });
  return (
    <Sheet title={props.title} onDismiss={onDismiss}>
      <FormTextField
        autoFocus
        control={form.control}
        name="name"
        label={t('common.name')}
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <Button label={t('common.save')} disabled={isSaving} onPress={save} />
    </Sheet>
  );
}
