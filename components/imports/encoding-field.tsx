import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui/select-field';
import { type Encoding, ENCODINGS } from '@/lib/imports/preview-file';

interface EncodingFieldProps {
  /** Undefined lets the server detect the encoding. */
  value: Encoding | undefined;
  onChange: (encoding: Encoding | undefined) => void;
}

export function EncodingField(props: EncodingFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SelectField
      {...props}
      label={t('imports.file.encoding')}
      hint={t('imports.file.encodingHint')}
      options={[undefined, ...ENCODINGS].map((value) => ({
        value,
        label: t(`imports.file.encodings.${value ?? 'automatic'}`),
      }))}
    />
  );
}
