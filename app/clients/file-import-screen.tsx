import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileFailure } from '@/components/imports/file-failure';
import { FileSummary } from '@/components/imports/file-summary';
import { ImportProgress } from '@/components/imports/import-progress';
import { ImportReview } from '@/components/imports/import-review';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, ScreenContent } from '@/components/ui/screen';
import { useFileImport } from '@/hooks/imports/use-file-import';

export function FileImportScreen(): ReactElement {
  const { t } = useTranslation();
  const fileImport = useFileImport();
  const { file, preview, chooseFile, setEncoding } = fileImport;
  const title = t('imports.file.title');

  if (file && preview.isSuccess) {
    return (
      <ImportReview
        title={title}
        candidates={preview.data.candidates}
        reloadCandidates={preview.refetch}
      >
        <FileSummary
          fileName={file.name}
          preview={preview.data}
          onEncodingChange={setEncoding}
          onChooseFile={chooseFile}
        />
      </ImportReview>
    );
  }
  return (
    <Screen title={title}>
      <ScreenContent>
        {!file && (
          <EmptyState
            icon="file-table-outline"
            title={t('imports.file.intro.title')}
            message={t('imports.file.intro.message')}
            action={{
              label: t('imports.file.choose'),
              icon: 'folder-open-outline',
              onPress: chooseFile,
            }}
          />
        )}
        {file && preview.isPending && (
          <ImportProgress title={t('imports.file.reading', { name: file.name })} />
        )}
        {preview.isError && <FileFailure fileImport={fileImport} />}
      </ScreenContent>
    </Screen>
  );
}
