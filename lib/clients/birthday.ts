import { isExists } from 'date-fns/isExists';

import type { Formatter } from '@/lib/format/formatter';

/** Stands in for an unknown year, so that February 29 is valid. */
const LEAP_YEAR = 2000;
export const MIN_BIRTH_YEAR = 1900;

export interface BirthdayParts {
  year?: number;
  /** 1 is January. */
  month: number;
  day: number;
}

/**
 * Returns `YYYY-MM-DD`, `--MM-DD` without a year, or null for a date that does not exist.
 * Address books store an unknown year as 0 or 1604.
 */
export function buildBirthday({ year = 0, month, day }: BirthdayParts): string | null {
  const hasYear = year >= MIN_BIRTH_YEAR && year <= 9999;
  if (!isExists(hasYear ? year : LEAP_YEAR, month - 1, day)) return null;
  const monthAndDay = [month, day].map((value) => String(value).padStart(2, '0'));
  return [hasYear ? year : '-', ...monthAndDay].join('-');
}

export function splitBirthday(birthday: string): BirthdayParts {
  return {
    year: birthday.startsWith('-') ? undefined : Number(birthday.slice(0, 4)),
    month: Number(birthday.slice(-5, -3)),
    day: Number(birthday.slice(-2)),
  };
}

export function formatBirthday(birthday: string, { formatDate }: Formatter): string {
  return birthday.startsWith('-')
    ? formatDate(`${LEAP_YEAR}${birthday.slice(1)}`, 'monthDay')
    : formatDate(birthday);
}
