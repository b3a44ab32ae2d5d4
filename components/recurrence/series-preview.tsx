import { union, xor } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { useOccurrences } from '@/hooks/recurrence/use-occurrences';
import type { Slot } from '@/lib/appointments/conflicts';
import type { PlainDate } from '@/lib/time/plain-date';

import { DocumentLimitNotice } from './document-limit-notice';
import { OccurrenceRow } from './occurrence-row';

const COLLAPSED_ROW_COUNT = 6;

interface SeriesPreviewProps {
  slot: Slot;
  dates: PlainDate[];
  skippedDates: PlainDate[];
  error?: string;
  isSaving: boolean;
  onSkippedDatesChange: (skippedDates: PlainDate[]) => void;
  onBookAnyway: () => void;
}

export function SeriesPreview(props: SeriesPreviewProps): ReactElement {
  const { dates, skippedDates, isSaving, onSkippedDatesChange } = props;
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const query = useOccurrences(props.slot, dates, { isFrozen: isSaving });
  const occurrences = query.data ?? [];
  const bookedCount = dates.filter((date) => !skippedDates.includes(date)).length;
  const booked = occurrences.filter(({ date }) => !skippedDates.includes(date));
  const conflictCount = booked.filter(({ conflict }) => conflict).length;
  const unavailableDates = booked
    .filter(({ conflict, isTimeOff }) => conflict || isTimeOff)
    .map(({ date }) => date);
  const visible = occurrences.filter(
    ({ conflict, warnings }, index) =>
      isExpanded || index < COLLAPSED_ROW_COUNT || conflict || warnings.length > 0,
  );

  return (
    <Section
      title={t('recurrence.preview.title')}
      detail={t('recurrence.preview.visitCount', { count: bookedCount })}
    >
      <Card>
        {conflictCount > 0 && (
          <InlineNotice
            title={t('recurrence.preview.conflicts', { count: conflictCount })}
            action={{ label: t('appointments.bookAnyway'), onPress: props.onBookAnyway }}
          />
        )}
        {unavailableDates.length > 0 && (
          <Button
            compact
            variant="tonal"
            icon="calendar-remove-outline"
            label={t('recurrence.preview.skipUnavailable', { count: unavailableDates.length })}
            onPress={() => onSkippedDatesChange(union(skippedDates, unavailableDates))}
          />
        )}
        {!isSaving && <DocumentLimitNotice newDocumentCount={bookedCount} />}
        <Field label={t('recurrence.preview.hint')} error={props.error}>
          <QueryView query={query}>
            {() =>
              visible.map((occurrence) => (
                <OccurrenceRow
                  key={occurrence.date}
                  occurrence={occurrence}
                  isSkipped={skippedDates.includes(occurrence.date)}
                  onPress={() => onSkippedDatesChange(xor(skippedDates, [occurrence.date]))}
                />
              ))
            }
          </QueryView>
        </Field>
        {visible.length < occurrences.length && (
          <Button
            compact
            variant="text"
            label={t('recurrence.preview.showAll', { dateCount: occurrences.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </Section>
  );
}
