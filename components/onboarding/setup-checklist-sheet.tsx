import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { SettingsRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';
import type { SetupChecklist } from '@/hooks/onboarding/use-setup-checklist';
import { useSchedules } from '@/hooks/schedules/use-schedules';
import { SETUP_STEPS, type SetupStep } from '@/lib/onboarding/setup-steps';

const STEP_ICONS: Record<SetupStep, IconName> = {
  hours: 'clock-outline',
  service: 'tag-outline',
  clients: 'account-multiple-outline',
  reminders: 'bell-outline',
  booking: 'web',
};

interface SetupChecklistSheetProps {
  checklist: SetupChecklist;
  progressText: string;
  onDismiss: () => void;
}

export function SetupChecklistSheet({
  checklist,
  progressText,
  onDismiss,
}: SetupChecklistSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scheduleId = useSchedules().data?.find((schedule) => !schedule.archived)?.id;

  function openStep(step: SetupStep): void {
    onDismiss();
    switch (step) {
      case 'hours':
        return navigation.navigate('ScheduleEditor', { scheduleId });
      case 'service':
        return navigation.navigate('ServiceEditor');
      case 'clients':
        return navigation.navigate('Tabs', { screen: 'Clients' });
      case 'reminders':
        return navigation.navigate('ReminderSettings');
      case 'booking':
        return navigation.navigate('BookingSettings');
    }
  }

  return (
    <Sheet title={t('onboarding.title')} subtitle={progressText} onDismiss={onDismiss}>
      <RowGroup>
        {SETUP_STEPS.map((step) => {
          const isCompleted = checklist.completedSteps.includes(step);
          return (
            <SettingsRow
              key={step}
              icon={isCompleted ? 'check-circle' : STEP_ICONS[step]}
              title={t(`onboarding.steps.${step}.title`)}
              description={isCompleted ? undefined : t(`onboarding.steps.${step}.description`)}
              value={isCompleted ? t('onboarding.completed') : undefined}
              onPress={() => openStep(step)}
            />
          );
        })}
      </RowGroup>
      <Button variant="text" label={t('onboarding.dismiss')} onPress={checklist.dismissChecklist} />
    </Sheet>
  );
}
