import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OverrideEditor } from '@/components/schedules/override-editor';
import { EditorLoader } from '@/components/ui/editor-screen';
import { useRow } from '@/hooks/use-local-query';
import { scheduleOverrides } from '@/lib/db/schema/schedules';

type Props = StaticScreenProps<{ overrideId?: string } | undefined>;

export function OverrideEditorScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useRow(scheduleOverrides, route.params?.overrideId);
  return (
    <EditorLoader title={t('schedules.overrides.timeOff')} query={query}>
      {(override) => <OverrideEditor override={override} />}
    </EditorLoader>
  );
}
