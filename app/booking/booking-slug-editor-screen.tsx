import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { EditorScreen } from '@/components/ui/editor-screen';
import { FormTextField } from '@/components/ui/text-field';
import { useEditorForm } from '@/hooks/forms/use-editor-form';
import { useWorkspace } from '@/hooks/use-workspace';
import { buildPageUrl, changeSlug, normalizeSlug, slugSchema } from '@/lib/booking/page';
import { getSyncState } from '@/lib/sync/sync-state';

type Props = StaticScreenProps<{ slug: string }>;

export function BookingSlugEditorScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const editor = useEditorForm({
    schema: slugSchema,
    defaultValues: { slug: route.params.slug },
    readEditedValue: async (db) => (await getSyncState(db)).user.booking_slug,
    onSave: ({ slug }) => changeSlug(workspace, slug),
  });
  const { control } = editor.form;
  const slug = normalizeSlug(useWatch({ control, name: 'slug' }));
  return (
    <EditorScreen title={t('booking.slug.title')} editor={editor}>
      <Card>
        <FormTextField
          control={control}
          name="slug"
          label={t('booking.slug.title')}
          hint={buildPageUrl(workspace, slug)}
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          selectTextOnFocus
        />
        {slug !== route.params.slug && <InlineNotice title={t('booking.slug.hint')} />}
      </Card>
    </EditorScreen>
  );
}
