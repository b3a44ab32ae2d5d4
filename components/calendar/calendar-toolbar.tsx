import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestsButton } from '@/components/booking/requests-button';
import { SetupChecklistRow } from '@/components/onboarding/setup-checklist-row';
import { IconButton } from '@/components/ui/icon-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Column, Row } from '@/components/ui/stack';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { CALENDAR_VIEWS, type CalendarView } from '@/lib/calendar/periods';

import { TimeZoneNotice } from './time-zone-notice';

interface CalendarToolbarProps {
  view: CalendarView;
  onViewChange: (view: CalendarView) => void;
}

export function CalendarToolbar({ view, onViewChange }: CalendarToolbarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // In a narrow window, a second icon button would truncate the names of the views.
  const isNarrow = useIsNarrowWindow();
  const options = CALENDAR_VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}`) }));
  return (
    <>
      <Row gap="sm">
        <Column fill>
          <SegmentedControl options={options} value={view} onChange={onViewChange} />
        </Column>
        {!isNarrow && <RequestsButton />}
        <IconButton
          icon="magnify"
          accessibilityLabel={t('appointments.search.title')}
          onPress={() => navigation.navigate('AppointmentSearch')}
        />
      </Row>
      {isNarrow && <RequestsButton showsLabel />}
      <SetupChecklistRow />
      <TimeZoneNotice />
    </>
  );
}
