import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EditorForm } from '@/hooks/forms/use-editor-form';

import { Button } from './button';
import { FormScrollView } from './form-scroll-view';
import { type QueryState, QueryView } from './query-view';
import { Screen } from './screen';
import { FormSkeleton } from './screen-skeletons';

interface EditorScreenProps<Values extends FieldValues, Output> {
  title: string;
  editor: EditorForm<Values, Output>;
  children: ReactNode;
}

/** A full-screen modal with close, title and Save. It provides the form to the fields inside. */
export function EditorScreen<Values extends FieldValues, Output>({
  title,
  editor,
  children,
}: EditorScreenProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const saveButton = (
    <Button compact label={t('common.save')} disabled={editor.isSaving} onPress={editor.save} />
  );
  return (
    <Screen kind="modal" title={title} actions={saveButton}>
      <FormProvider {...editor.form}>
        <FormScrollView submitCount={editor.submitCount}>{children}</FormScrollView>
      </FormProvider>
    </Screen>
  );
}

interface EditorLoaderProps<Data> {
  title: string;
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders an editor once the data for its default values has loaded. */
export function EditorLoader<Data>({ title, query, children }: EditorLoaderProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen kind="modal" title={title}>
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {children}
      </QueryView>
    </Screen>
  );
}
