import { uniq } from 'es-toolkit';

export const PLACEHOLDERS = ['client', 'date', 'time', 'service', 'link'] as const;

export type Placeholder = (typeof PLACEHOLDERS)[number];
export type TemplateValues = Partial<Record<Placeholder, string>>;

const PLACEHOLDER_PATTERN = /\{([^{}]*)\}/g;

function isPlaceholder(name: string): name is Placeholder {
  return PLACEHOLDERS.some((placeholder) => placeholder === name);
}

function listPlaceholderNames(template: string): string[] {
  return uniq([...template.matchAll(PLACEHOLDER_PATTERN)].map(([, name = '']) => name));
}

/** A placeholder without a value stays as written. Inserted values are not expanded again. */
export function renderTemplate(template: string, values: TemplateValues): string {
  return template.replace(PLACEHOLDER_PATTERN, (match, name: string) =>
    isPlaceholder(name) ? (values[name] ?? match) : match,
  );
}

/** Returns each unknown placeholder once, with its braces. */
export function findUnknownPlaceholders(template: string): string[] {
  return listPlaceholderNames(template)
    .filter((name) => !isPlaceholder(name))
    .map((name) => `{${name}}`);
}

export function canRenderTemplate(template: string, values: TemplateValues): boolean {
  return listPlaceholderNames(template)
    .filter(isPlaceholder)
    .every((name) => values[name] !== undefined);
}
