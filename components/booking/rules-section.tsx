import { minutesInDay } from 'date-fns/constants';
import { union } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { OptionRow } from '@/components/ui/option-row';
import type { Option } from '@/components/ui/option-sheet';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/settings-row';
import { useFormatter } from '@/hooks/use-formatter';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { type BookingSettings, bookingSettings } from '@/lib/db/schema/booking';

const NOTICE_PERIODS_MIN = [0, 30, 60, 120, 240, 720, 1440, 2880, 4320, 10_080];
const ADVANCE_DAYS = [7, 14, 30, 60, 90, 180, 365];
const PADDINGS_MIN = [0, 5, 10, 15, 20, 30, 45, 60];

/** Includes `current`, which the API allows to be outside `presets`. */
function buildOptions(
  presets: number[],
  current: number,
  format: (value: number) => string,
): Option<number>[] {
  return union(presets, [current]).map((value) => ({ value, label: format(value) }));
}

export function RulesSection({ settings }: { settings: BookingSettings }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const updateSettings = useUpdateSettings(bookingSettings);

  const formatDays = (count: number): string => t('booking.rules.days', { count });
  function formatMinutes(minutes: number): string {
    if (minutes === 0) return t('common.none');
    return minutes % minutesInDay ? formatDuration(minutes) : formatDays(minutes / minutesInDay);
  }

  return (
    <Section title={t('booking.rules.section')}>
      <RowGroup>
        <SwitchRow
          icon="check-all"
          title={t('booking.rules.autoAccept')}
          description={t('booking.rules.autoAcceptDescription')}
          value={settings.auto_accept}
          onChange={(auto_accept) => updateSettings({ auto_accept })}
        />
        <OptionRow
          icon="clock-alert-outline"
          title={t('booking.rules.notice')}
          description={t('booking.rules.noticeDescription')}
          options={buildOptions(NOTICE_PERIODS_MIN, settings.notice_period_min, formatMinutes)}
          value={settings.notice_period_min}
          onChange={(notice_period_min) => updateSettings({ notice_period_min })}
        />
        <OptionRow
          icon="calendar-arrow-right"
          title={t('booking.rules.advance')}
          options={buildOptions(ADVANCE_DAYS, settings.max_advance_days, formatDays)}
          value={settings.max_advance_days}
          onChange={(max_advance_days) => updateSettings({ max_advance_days })}
        />
        <OptionRow
          icon="arrow-expand-vertical"
          title={t('booking.rules.padding')}
          options={buildOptions(PADDINGS_MIN, settings.slot_padding_min, formatMinutes)}
          value={settings.slot_padding_min}
          onChange={(slot_padding_min) => updateSettings({ slot_padding_min })}
        />
      </RowGroup>
    </Section>
  );
}
