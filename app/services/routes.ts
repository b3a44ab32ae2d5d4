import { EDITOR_OPTIONS } from '@/app/navigation/route-options';

import { ServiceEditorScreen } from './service-editor-screen';

export const serviceRoutes = {
  ServiceEditor: { screen: ServiceEditorScreen, options: EDITOR_OPTIONS },
};
