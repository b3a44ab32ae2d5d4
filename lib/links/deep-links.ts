export const APP_URL = 'tallyday://';

export function buildAppointmentUrl(appointmentId: string): string {
  return `${APP_URL}appointments/${appointmentId}`;
}

export function buildClientUrl(clientId: string): string {
  return `${APP_URL}clients/${clientId}`;
}
