import { EDITOR_OPTIONS } from '@/app/navigation/route-options';

import { ClientEditorScreen } from './client-editor-screen';

export const clientRoutes = {
  ClientEditor: { screen: ClientEditorScreen, options: EDITOR_OPTIONS },
};
