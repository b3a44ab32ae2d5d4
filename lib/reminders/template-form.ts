import { z } from 'zod';

import { createTextField, MAX_SHORT_TEXT_LENGTH, nameField } from '@/lib/forms/fields';
import { t } from '@/lib/i18n';
import { findUnknownPlaceholders, type Placeholder } from '@/lib/messaging/templates';

export interface TextSelection {
  start: number;
  end: number;
}

function hasUnmatchedBrace(text: string): boolean {
  return /[{}]/.test(text.replace(/\{[^{}]*\}/g, ''));
}

const templateTextField = createTextField(MAX_SHORT_TEXT_LENGTH)
  .min(1, t('reminders.template.required'))
  .superRefine((text, context) => {
    const [placeholder] = findUnknownPlaceholders(text);
    if (placeholder) context.addIssue(t('reminders.template.unknownPlaceholder', { placeholder }));
    if (hasUnmatchedBrace(text)) context.addIssue(t('reminders.template.unmatchedBrace'));
  });

export const reminderTemplateSchema = z.object({ text: templateTextField });
export const messageTemplateSchema = z.object({ name: nameField, text: templateTextField });

/** Replaces `selection`, adding a space where the placeholder would touch a word before it. */
export function insertPlaceholder(
  text: string,
  selection: TextSelection,
  placeholder: Placeholder,
): { text: string; caretIndex: number } {
  const textBefore = text.slice(0, selection.start);
  const separator = /[^\s("“]$/.test(textBefore) ? ' ' : '';
  const textUpToCaret = `${textBefore}${separator}{${placeholder}}`;
  return { text: textUpToCaret + text.slice(selection.end), caretIndex: textUpToCaret.length };
}
