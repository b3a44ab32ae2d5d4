import { type ReactElement, type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Row } from '@/components/ui/stack';
import { TextField } from '@/components/ui/text-field';
import { type Placeholder, PLACEHOLDERS } from '@/lib/messaging/templates';
import { insertPlaceholder, type TextSelection } from '@/lib/reminders/template-form';

import { TemplatePreview } from './template-preview';

/** Edits the `text` of the enclosing form, below `children`, and previews it. */
export function TemplateFields({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<{ text: string }>({ name: 'text' });
  const { ref, value, onChange } = field;
  const [selection, setSelection] = useState<TextSelection>({
    start: value.length,
    end: value.length,
  });
  // The caret is controlled only after an insertion: controlling it while typing makes it jump.
  const [isCaretControlled, setIsCaretControlled] = useState(false);

  function addPlaceholder(placeholder: Placeholder): void {
    const { text, caretIndex } = insertPlaceholder(value, selection, placeholder);
    onChange(text);
    setSelection({ start: caretIndex, end: caretIndex });
    setIsCaretControlled(true);
  }

  return (
    <>
      <Card>
        {children}
        <TextField
          multiline
          ref={ref}
          label={t('messaging.message')}
          value={value}
          selection={isCaretControlled ? selection : undefined}
          error={fieldState.error?.message}
          onChangeText={onChange}
          onSelectionChange={({ nativeEvent }) => {
            setSelection(nativeEvent.selection);
            setIsCaretControlled(false);
          }}
        />
        <Field label={t('reminders.template.insert')} hint={t('reminders.template.linkHint')}>
          <Row wrap gap="sm">
            {PLACEHOLDERS.map((name) => (
              <Chip tonal key={name} label={`{${name}}`} onPress={() => addPlaceholder(name)} />
            ))}
          </Row>
        </Field>
      </Card>
      <TemplatePreview template={value} />
    </>
  );
}
