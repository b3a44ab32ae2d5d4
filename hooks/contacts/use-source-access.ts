import { useGoogleConnection } from '@/hooks/google/use-google-connection';
import { useIntegrations } from '@/hooks/settings/use-integrations';
import { useDependencies } from '@/hooks/use-dependencies';
import { usePermission } from '@/hooks/use-permission';
import type { ContactSource } from '@/lib/db/schema/contacts';

interface SourceAccess {
  /** False when the server has no Google credentials. */
  isOffered: boolean;
  isGranted: boolean;
  /** The owner denied the permission, or Google revoked access. */
  isDenied: boolean;
  isConnecting: boolean;
  /** Asks for access unless it is granted, and resolves to whether it is. */
  request: () => Promise<boolean>;
}

export function useSourceAccess(source: ContactSource): SourceAccess {
  const permission = usePermission('contacts', useDependencies().phoneContacts.permission);
  const google = useGoogleConnection('contacts');
  const integrations = useIntegrations();

  if (source === 'phone') {
    return {
      isOffered: true,
      isGranted: permission.status === 'granted',
      isDenied: permission.status === 'denied',
      isConnecting: false,
      request: permission.request,
    };
  }
  const isGranted = google.status === 'connected';
  return {
    isOffered: integrations.google !== false,
    isGranted,
    isDenied: google.status === 'revoked',
    isConnecting: google.isConnecting,
    request: async () => isGranted || (!google.isConnecting && google.connect()),
  };
}
