import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { SettingsRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';
import { type BuildPrintout, useSharePrintout } from '@/hooks/reports/use-share-printout';

const FORMATS = [
  { format: 'pdf', icon: 'file-document-outline' },
  { format: 'csv', icon: 'table' },
] as const;

export function ExportButton({ buildPrintout }: { buildPrintout: BuildPrintout }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { share, isSharing } = useSharePrintout(buildPrintout);
  return (
    <>
      <IconButton
        icon="export-variant"
        accessibilityLabel={t('reports.export.title')}
        disabled={isSharing}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('reports.export.title')} onDismiss={() => setIsOpen(false)}>
          <View>
            {FORMATS.map(({ format, icon }) => (
              <SettingsRow
                key={format}
                icon={icon}
                title={t(`reports.export.${format}.title`)}
                description={t(`reports.export.${format}.description`)}
                onPress={() => {
                  setIsOpen(false);
                  share(format);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
