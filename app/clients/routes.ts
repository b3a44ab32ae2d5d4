import { DueClientsScreen } from '@/app/insights/due-clients-screen';
import { EDITOR_OPTIONS } from '@/app/navigation/route-options';

import { ClientCardScreen } from './client-card-screen';
import { ClientEditorScreen } from './client-editor-screen';
import { ContactImportScreen } from './contact-import-screen';
import { ContactSyncScreen } from './contact-sync-screen';
import { FileImportScreen } from './file-import-screen';

export const clientRoutes = {
  ClientCard: { screen: ClientCardScreen, linking: 'clients/:clientId' },
  ClientEditor: { screen: ClientEditorScreen, options: EDITOR_OPTIONS },
  ContactImport: ContactImportScreen,
  ContactSync: ContactSyncScreen,
  DueClients: DueClientsScreen,
  FileImport: FileImportScreen,
};
