import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { EditorScreen } from '@/components/ui/editor-screen';
import { Section } from '@/components/ui/section';
import { FormSelectField } from '@/components/ui/select-field';
import { FormTextField } from '@/components/ui/text-field';
import { useEditorForm } from '@/hooks/forms/use-editor-form';
import { useProfile } from '@/hooks/use-profile';
import { useWorkspace } from '@/hooks/use-workspace';
import { profiles } from '@/lib/db/schema/profiles';
import { profileSchema } from '@/lib/profile/profile-form';
import { getTimeZoneCity, listRegionOptions, listTimeZoneOptions } from '@/lib/profile/regions';

export function BusinessProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const profile = useProfile();
  const editor = useEditorForm({
    schema: profileSchema,
    defaultValues: pick(profile, ['business_name', 'business_address', 'time_zone', 'region']),
    editedRow: { table: profiles, id: profile.id },
    onSave: (input) => store.write((writer) => writer.updateRow(profiles, profile.id, input)),
  });
  const { control } = editor.form;
  const timeZone = useWatch({ control, name: 'time_zone' });

  return (
    <EditorScreen title={t('settings.business.title')} editor={editor}>
      <Section title={t('settings.business.publicSection')}>
        <Card>
          <FormTextField
            control={control}
            name="business_name"
            label={t('settings.business.name')}
            autoCapitalize="words"
            textContentType="organizationName"
          />
          <FormTextField
            control={control}
            name="business_address"
            label={t('settings.business.address')}
            hint={t('settings.business.publicHint')}
            autoCapitalize="words"
            autoComplete="street-address"
          />
        </Card>
      </Section>
      <Section title={t('settings.business.locationSection')}>
        <Card>
          <FormSelectField
            control={control}
            name="time_zone"
            icon="clock-outline"
            label={t('settings.business.timeZone')}
            hint={t('settings.business.timeZoneHint')}
            options={listTimeZoneOptions(profile.time_zone)}
          />
          {timeZone !== profile.time_zone && (
            <InlineNotice
              title={t('settings.business.timeZoneChange.title', {
                city: getTimeZoneCity(timeZone),
              })}
              message={t('settings.business.timeZoneChange.message')}
            />
          )}
          <FormSelectField
            control={control}
            name="region"
            icon="earth"
            label={t('settings.business.region')}
            hint={t('settings.business.regionHint')}
            options={listRegionOptions()}
          />
        </Card>
      </Section>
    </EditorScreen>
  );
}
