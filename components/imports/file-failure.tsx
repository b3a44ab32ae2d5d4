import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import type { FileImport } from '@/hooks/imports/use-file-import';
import { UserFacingError } from '@/lib/errors/user-facing-error';

import { EncodingField } from './encoding-field';

export function FileFailure({ fileImport }: { fileImport: FileImport }): ReactElement {
  const { t } = useTranslation();
  const { error, refetch } = fileImport.preview;
  if (!(error instanceof UserFacingError)) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <>
      <EmptyState
        icon="file-alert-outline"
        title={t('imports.file.failed')}
        message={error.message}
        action={{
          label: t('imports.file.chooseAnother'),
          icon: 'folder-open-outline',
          onPress: fileImport.chooseFile,
        }}
      />
      {/* A wrong encoding can make the headers unrecognizable. */}
      <Card>
        <EncodingField value={fileImport.encoding} onChange={fileImport.setEncoding} />
      </Card>
    </>
  );
}
