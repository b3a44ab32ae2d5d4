import cases from '@/cases/templates.json';
import { findUnknownPlaceholders, renderTemplate } from '@/lib/messaging/templates';

import { formatStartValues } from './start-text';

test.each(cases.rendering)('renders $template', ({ template, values, expected }) => {
  expect(renderTemplate(template, values)).toBe(expected);
});

test.each(cases.unknown_placeholders)('checks $template', ({ template, expected }) => {
  expect(findUnknownPlaceholders(template)).toEqual(expected);
});

test.each(cases.starts)('formats a start in $locale', ({ start_at, expected, ...profile }) => {
  expect(formatStartValues(start_at, profile)).toEqual(expected);
});
