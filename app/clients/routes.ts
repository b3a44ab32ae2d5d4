import { EDITOR_OPTIONS } from '@/app/navigation/route-options';

import { ClientCardScreen } from './client-card-screen';
import { ClientEditorScreen } from './client-editor-screen';

export const clientRoutes = {
  ClientCard: { screen: ClientCardScreen, linking: 'clients/:clientId' },
  ClientEditor: { screen: ClientEditorScreen, options: EDITOR_OPTIONS },
};
