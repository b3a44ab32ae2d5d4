import { compact, uniq, without } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Section } from '@/components/ui/section';
import { SettingsRow } from '@/components/ui/settings-row';
import { useUpdateReminderSettings } from '@/hooks/reminders/use-update-reminder-settings';
import { useRunAction } from '@/hooks/use-run-action';
import { formatLeadTime, LEAD_TIME_CHOICES_MIN } from '@/lib/reminders/lead-times';

/** Minutes, or undefined for a reminder that is off. */
type LeadTime = number | undefined;

interface LeadTimeRowProps {
  title: string;
  icon: IconName;
  value: LeadTime;
  choices: LeadTime[];
  onChange: (value: LeadTime) => void;
}

function LeadTimeRow({ title, icon, value, choices, onChange }: LeadTimeRowProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const getLabel = (choice: LeadTime): string =>
    choice ? formatLeadTime(choice) : t('common.off');
  return (
    <>
      <SettingsRow
        icon={icon}
        title={title}
        value={getLabel(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={choices.map((choice) => ({ value: choice, label: getLabel(choice) }))}
          value={value}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function LeadTimesSection({ leadTimesMin }: { leadTimesMin: number[] }): ReactElement {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const updateSettings = useUpdateReminderSettings();
  const [first, second] = leadTimesMin;

  function saveLeadTimes(leadTimes: LeadTime[]): void {
    void runAction(() => updateSettings({ lead_times_min: uniq(compact(leadTimes)) }));
  }

  return (
    <Section title={t('reminders.leadTime.section')}>
      <RowGroup>
        <LeadTimeRow
          icon="clock-outline"
          title={t('reminders.leadTime.first')}
          value={first}
          choices={LEAD_TIME_CHOICES_MIN}
          onChange={(value) => saveLeadTimes([value, second])}
        />
        <LeadTimeRow
          icon="clock-plus-outline"
          title={t('reminders.leadTime.second')}
          value={second}
          choices={without([undefined, ...LEAD_TIME_CHOICES_MIN], first)}
          onChange={(value) => saveLeadTimes([first, value])}
        />
      </RowGroup>
    </Section>
  );
}
