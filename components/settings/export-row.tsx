import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/settings-row';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { usePendingAction } from '@/hooks/use-pending-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { buildDataArchive } from '@/lib/export/data-archive';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const { ports, store } = useWorkspace();
  const { locale } = useFormatter();
  const today = useToday();

  async function shareArchive(): Promise<void> {
    const content = await buildDataArchive(store.db, locale);
    await ports.fileSharing.shareFile({ baseName: `tallyday-${today}`, format: 'zip', content });
  }

  const { start, isPending } = usePendingAction(shareArchive);
  return (
    <SettingsRow
      icon="tray-arrow-up"
      title={t('settings.export.title')}
      description={t(isPending ? 'settings.export.inProgress' : 'settings.export.description')}
      showsChevron={false}
      onPress={() => !isPending && start()}
    />
  );
}
