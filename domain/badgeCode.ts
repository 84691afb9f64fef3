const STAFF_BADGE_PREFIX = 'SNT';

/** Omits both members of each look-alike group: 0/O/Q/D, 1/I/L, 2/Z, 5/S, 6/G, 8/B, U/V. */
const UNAMBIGUOUS_ALPHABET = '3479ACEFHJKMNPRTWXY';
const GROUP_LENGTH = 4;

const TYPED_STAFF_BADGE_PATTERN = new RegExp(
  `^${STAFF_BADGE_PREFIX}[${UNAMBIGUOUS_ALPHABET}]{${GROUP_LENGTH * 2}}$`,
);

/** Returns a uniform integer in `[0, maxExclusive)`, as `crypto.randomInt` does. */
export type RandomInt = (maxExclusive: number) => number;

/** Generates `groupCount` hyphenated groups of characters that are easy to read and type. */
export function generateTypeableCode(randomInt: RandomInt, groupCount: number): string {
  const generateGroup = () =>
    Array.from({ length: GROUP_LENGTH }, () =>
      UNAMBIGUOUS_ALPHABET.charAt(randomInt(UNAMBIGUOUS_ALPHABET.length)),
    ).join('');
  return Array.from({ length: groupCount }, generateGroup).join('-');
}

/** The caller must check uniqueness within the event. */
export function generateBadgeCode(randomInt: RandomInt): string {
  return `${STAFF_BADGE_PREFIX}-${generateTypeableCode(randomInt, 2)}`;
}

function normalizeTypedCode(text: string): string {
  return text.replace(/[\s\-\u2010-\u2015]/g, '').toUpperCase();
}

export function hasStaffBadgePrefix(code: string): boolean {
  return (
    code.toUpperCase().startsWith(`${STAFF_BADGE_PREFIX}-`) ||
    TYPED_STAFF_BADGE_PATTERN.test(normalizeTypedCode(code))
  );
}

/**
 * Maps typed text to the one known badge code that equals it apart from case, spaces and hyphens.
 * Returns the trimmed text when no code or more than one code matches.
 */
export function resolveTypedBadgeCode(text: string, knownCodes: readonly string[]): string {
  const normalizedText = normalizeTypedCode(text);
  const [match, ...otherMatches] = new Set(
    knownCodes.filter((code) => normalizeTypedCode(code) === normalizedText),
  );
  return match !== undefined && otherMatches.length === 0 ? match : text.trim();
}
