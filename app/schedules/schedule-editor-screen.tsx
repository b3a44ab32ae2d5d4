import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScheduleEditor } from '@/components/schedules/schedule-editor';
import { EditorLoader } from '@/components/ui/editor-screen';
import { useSchedules } from '@/hooks/schedules/use-schedules';

type Props = StaticScreenProps<{ scheduleId?: string } | undefined>;

export function ScheduleEditorScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const scheduleId = route.params?.scheduleId;
  const title = t(scheduleId ? 'schedules.editTitle' : 'schedules.newTitle');
  return (
    <EditorLoader title={title} query={useSchedules()}>
      {(allSchedules) => (
        <ScheduleEditor title={title} scheduleId={scheduleId} allSchedules={allSchedules} />
      )}
    </EditorLoader>
  );
}
