import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { SheetList } from '@/components/ui/sheet-list';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SIZES } from '@/constants/theme';
import type { Encoding, FilePreview } from '@/lib/imports/preview-file';

import { EncodingField } from './encoding-field';

interface FileSummaryProps {
  fileName: string;
  preview: FilePreview;
  onEncodingChange: (encoding: Encoding | undefined) => void;
  onChooseFile: () => void;
}

function SkippedRowsNotice({ rows }: { rows: FilePreview['skipped_rows'] }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('imports.file.skipped.title', { count: rows.length });
  return (
    <>
      <InlineNotice
        title={title}
        action={{ label: t('imports.file.skipped.action'), onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <Sheet fullHeight title={title} onDismiss={() => setIsOpen(false)}>
          <SheetList
            data={rows}
            renderItem={({ item: row }) => (
              <ListRow
                plain
                title={t('imports.file.skipped.row', {
                  number: row.row_number,
                  reason: t(`imports.file.skipped.reasons.${row.reason}`),
                })}
                subtitle={row.text}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}

export function FileSummary({ fileName, preview, ...props }: FileSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { encoding, ignored_columns, skipped_rows } = preview;
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="file-table-outline" size={SIZES.touchTarget} />
        <Column fill>
          <Text variant="rowTitle" numberOfLines={2}>
            {fileName}
          </Text>
          {ignored_columns.length > 0 && (
            <Text variant="caption" color="secondaryText" numberOfLines={4}>
              {t('imports.file.ignoredColumns', { names: ignored_columns.join(', ') })}
            </Text>
          )}
        </Column>
        <IconButton
          icon="folder-open-outline"
          accessibilityLabel={t('imports.file.chooseAnother')}
          onPress={props.onChooseFile}
        />
      </Row>
      {encoding && <EncodingField value={encoding} onChange={props.onEncodingChange} />}
      {skipped_rows.length > 0 && <SkippedRowsNotice rows={skipped_rows} />}
    </Card>
  );
}
