import { extractDigits } from './cpf';
import { normalizeText } from './text';

export type SearchKey = { name: string; cpf: string };

/** Apostrophes are dropped rather than split on, so that "davila" finds D'Ávila. */
function splitWords(text: string): string[] {
  return (
    normalizeText(text)
      .replace(/['’`´]\s*/g, '')
      .match(/\p{L}+/gu) ?? []
  );
}

export function buildSearchKey(name: string, cpf: string): SearchKey {
  return { name: splitWords(name).join(' '), cpf };
}

/** Matches when each word of `query` is part of the name, and its digits are a run in the CPF. */
export function createSearchMatcher(query: string): (key: SearchKey) => boolean {
  const words = splitWords(query);
  const digits = extractDigits(query);
  return ({ name, cpf }) => cpf.includes(digits) && words.every((word) => name.includes(word));
}
