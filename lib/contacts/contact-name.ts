import { compact } from 'es-toolkit';

type NamePart = 'givenName' | 'middleName' | 'familyName';

/** Leaves out titles and suffixes, so that writing a name back does not repeat or erase them. */
export function joinName(parts: Partial<Record<NamePart, string | null>>): string {
  return compact([parts.givenName, parts.middleName, parts.familyName]).join(' ');
}

export function splitName(name: string): Record<NamePart, string> {
  const [givenName = '', ...otherWords] = name.split(/\s+/);
  const familyName = otherWords.pop() ?? '';
  return { givenName, middleName: otherWords.join(' '), familyName };
}
