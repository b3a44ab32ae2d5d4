import { deburr } from 'es-toolkit';

/** Accents of Latin, Greek and Cyrillic, and the optional vowel marks of Hebrew and Arabic. */
const DIACRITICS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u0670]/g;

/** Removes case, accents and repeated whitespace, for search, sorting and duplicate detection. */
export function normalizeText(text: string): string {
  return deburr(text.normalize('NFKD').toLowerCase().replace(DIACRITICS, ''))
    .normalize('NFC')
    .replaceAll('ς', 'σ')
    .replace(/\s+/g, ' ')
    .trim();
}
