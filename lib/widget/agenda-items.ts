import { compact, sortBy } from 'es-toolkit';

import { PALETTE } from '@/constants/theme';
import { type AppointmentSummary, listAppointments } from '@/lib/appointments/queries';
import { isOpenStatus } from '@/lib/appointments/status';
import { formatServiceNames, getAppointmentColor } from '@/lib/appointments/summary-text';
import { t } from '@/lib/i18n';
import { APP_URL, buildAppointmentUrl } from '@/lib/links/deep-links';
import { listPersonalEvents, type PersonalEvent } from '@/lib/personal-calendars/personal-events';
import type { WidgetItemRow } from '@/lib/ports/home-widget';
import type { DeviceSetting } from '@/lib/settings/device-settings';
import type { Interval } from '@/lib/time/instant';
import type { Workspace } from '@/lib/workspace/types';

export const HIDES_CLIENT_NAMES_SETTING: DeviceSetting<boolean> = {
  key: 'widgetHidesClientNames',
  defaultValue: false,
};

export type AgendaItem = Interval & Omit<WidgetItemRow, 'kind' | 'time'>;

function toAppointmentItem(appointment: AppointmentSummary, hidesClientName: boolean): AgendaItem {
  const { id, start_at, end_at, status, clientName } = appointment;
  const serviceNames = formatServiceNames(appointment);
  const statusLabel = status === 'pending_online' && t('widget.request');
  return {
    start_at,
    end_at,
    title: hidesClientName ? serviceNames || t('widget.appointment') : clientName,
    detail: compact([statusLabel, !hidesClientName && serviceNames]).join(' · '),
    color: getAppointmentColor(appointment),
    url: buildAppointmentUrl(id),
  };
}

function toEventItem({ start_at, end_at, title }: PersonalEvent): AgendaItem {
  return { start_at, end_at, title, detail: '', color: PALETTE.slate, url: APP_URL };
}

/** Lists the open appointments and the personal events in `interval`, ordered by start. */
export async function listAgendaItems(
  workspace: Workspace,
  interval: Interval,
): Promise<AgendaItem[]> {
  const hidesClientNames = workspace.deviceSettings.getValue(HIDES_CLIENT_NAMES_SETTING);
  const appointmentItems = (await listAppointments(workspace.store.db, interval))
    .filter(({ status }) => isOpenStatus(status))
    .map((appointment) => toAppointmentItem(appointment, hidesClientNames));
  const eventItems = (await listPersonalEvents(workspace, interval)).map(toEventItem);
  return sortBy([...eventItems, ...appointmentItems], ['start_at']);
}
