import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/settings-row';
import { useFormSlot } from '@/hooks/appointments/use-form-slot';
import { useFormatter } from '@/hooks/use-formatter';
import type { EditorValues } from '@/lib/appointments/editor-form';
import { parseRecurrence, type RecurrenceFormValues } from '@/lib/recurrence/recurrence-form';
import { toWallClock } from '@/lib/time/zoned-time';

import { RuleFields } from './rule-fields';
import { SeriesPreview } from './series-preview';

interface RecurrenceSectionProps {
  isSaving: boolean;
  onBookAnyway: () => void;
}

/** One switch, which reveals the rule's fields and a preview of its dates. */
export function RecurrenceSection(props: RecurrenceSectionProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone, firstWeekday } = useFormatter();
  const { control } = useFormContext<EditorValues>();
  const { value: values, onChange } = useController({ control, name: 'recurrence' }).field;
  const slot = useFormSlot();
  const startDate = toWallClock(slot.start_at, timeZone).date;
  const parsed = values.isEnabled ? parseRecurrence(values, { startDate, firstWeekday }) : null;
  const changeValues = (changes: Partial<RecurrenceFormValues>): void =>
    onChange({ ...values, ...changes });

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="repeat"
          title={t('recurrence.repeat')}
          value={values.isEnabled}
          onChange={(isEnabled) => changeValues({ isEnabled })}
        />
        {parsed && (
          <RuleFields
            values={values}
            errors={parsed.errors}
            startDate={startDate}
            onChange={changeValues}
          />
        )}
      </RowGroup>
      {parsed && parsed.dates.length > 0 && (
        <SeriesPreview
          {...props}
          slot={slot}
          dates={parsed.dates}
          skippedDates={values.skippedDates}
          error={parsed.errors.skippedDates}
          onSkippedDatesChange={(skippedDates) => changeValues({ skippedDates })}
        />
      )}
    </>
  );
}
