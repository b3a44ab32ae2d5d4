import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ServiceEditor } from '@/components/services/service-editor';
import { EditorLoader } from '@/components/ui/editor-screen';
import { useServices } from '@/hooks/services/use-services';

type Props = StaticScreenProps<{ serviceId?: string } | undefined>;

export function ServiceEditorScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const serviceId = route.params?.serviceId;
  const title = t(serviceId ? 'services.editTitle' : 'services.newTitle');
  return (
    <EditorLoader title={title} query={useServices()}>
      {(allServices) => (
        <ServiceEditor title={title} serviceId={serviceId} allServices={allServices} />
      )}
    </EditorLoader>
  );
}
