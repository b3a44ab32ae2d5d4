import { compact, union, uniq, without } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { OptionRow } from '@/components/ui/option-row';
import type { Option } from '@/components/ui/option-sheet';
import { Section } from '@/components/ui/section';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { reminderSettings } from '@/lib/db/schema/messaging';
import { formatLeadTime, LEAD_TIME_CHOICES_MIN } from '@/lib/reminders/lead-times';

/** Minutes, or undefined for a reminder that is off. */
type LeadTime = number | undefined;

export function LeadTimesSection({ leadTimesMin }: { leadTimesMin: number[] }): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings(reminderSettings);
  const [first, second] = leadTimesMin;
  // The API allows lead times outside the presets.
  const choices = union(LEAD_TIME_CHOICES_MIN, leadTimesMin);

  function buildOption(value: LeadTime): Option<LeadTime> {
    return { value, label: value ? formatLeadTime(value) : t('common.off') };
  }

  function saveLeadTimes(leadTimes: LeadTime[]): void {
    updateSettings({ lead_times_min: uniq(compact(leadTimes)) });
  }

  return (
    <Section title={t('reminders.leadTime.section')}>
      <RowGroup>
        <OptionRow
          icon="clock-outline"
          title={t('reminders.leadTime.first')}
          value={first}
          options={choices.map(buildOption)}
          onChange={(value) => saveLeadTimes([value, second])}
        />
        <OptionRow
          icon="clock-plus-outline"
          title={t('reminders.leadTime.second')}
          value={second}
          options={without([undefined, ...choices], first).map(buildOption)}
          onChange={(value) => saveLeadTimes([first, value])}
        />
      </RowGroup>
    </Section>
  );
}
