import { normalizeText } from './normalize-text';

/** Splits `text` into normalized words, for a search index or a query against one. */
export function splitWords(text: string): string[] {
  return normalizeText(text)
    .replace(/['’]/g, '')
    .split(/[\s,.;:!?()[\]"“”«»/+#–—-]+/)
    .filter(Boolean);
}
