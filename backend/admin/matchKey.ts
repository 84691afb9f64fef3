import { normalizeText } from '../../domain/text';

/**
 * Reduces a name to a key that ignores case, accents, spacing, punctuation, ordinal indicators and
 * leading zeros. Adjacent numbers stay apart, so `1.11` and `11.1` have different keys.
 */
export function getMatchKey(text: string): string {
  return normalizeText(text.replace(/[ºª]/g, ' ').normalize('NFKC'))
    .replace(/[^\p{L}\d]+/gu, ' ')
    .replace(/(?<!\d)0+(?=\d)/g, '')
    .replace(/(?<!\d) | (?!\d)/g, '');
}

export function isSameName(left: string, right: string): boolean {
  return left === right || getMatchKey(left) === getMatchKey(right);
}
