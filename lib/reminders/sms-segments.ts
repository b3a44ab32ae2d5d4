import { sum } from 'es-toolkit';

/** The default alphabet and the extension table of GSM 03.38. */
const GSM_CHARACTERS =
  '@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?¡' +
  'ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà';
const GSM_EXTENSION_CHARACTERS = '\f^{}\\[~]|€';

const GSM_CAPACITY = { single: 160, concatenated: 153 };
const UNICODE_CAPACITY = { single: 70, concatenated: 67 };

export interface SmsSize {
  segmentCount: number;
  /** The first character outside GSM 03.38, which makes every segment shorter. */
  unicodeCharacter: string | undefined;
}

/** A character of two units is never split between segments. */
function countSegments(unitCounts: number[], capacity: typeof GSM_CAPACITY): number {
  if (sum(unitCounts) <= capacity.single) return 1;
  let segmentCount = 1;
  let usedUnits = 0;
  for (const unitCount of unitCounts) {
    if (usedUnits + unitCount > capacity.concatenated) {
      segmentCount += 1;
      usedUnits = 0;
    }
    usedUnits += unitCount;
  }
  return segmentCount;
}

export function measureSms(text: string): SmsSize {
  const characters = [...text];
  const unicodeCharacter = characters.find(
    (character) => !(GSM_CHARACTERS + GSM_EXTENSION_CHARACTERS).includes(character),
  );
  const unitCounts = unicodeCharacter
    ? characters.map((character) => character.length)
    : characters.map((character) => (GSM_EXTENSION_CHARACTERS.includes(character) ? 2 : 1));
  const capacity = unicodeCharacter ? UNICODE_CAPACITY : GSM_CAPACITY;
  return { segmentCount: countSegments(unitCounts, capacity), unicodeCharacter };
}
