import { generateBadgeCode } from '../../../domain/badgeCode';
import type { Assignment } from '../../../domain/documents';
import { groupToMap } from '../groupToMap';
import type { RosterRow } from '../roster/rowSchema';
import { resolveSharedValue, type PlanContext } from './planContext';

export type BadgeCodeChoice = {
  code: string;
  /** Whether the roster names the code, which then replaces it in all of the person's assignments. */
  isOverride: boolean;
};

function stripLeadingZeros(code: string): string {
  return code.replace(/^0+(?=\d+$)/, '');
}

/** Returns a function that chooses a person's code: the roster's, else the stored, else a new one. */
export function createBadgeCodeChooser(context: PlanContext) {
  const { roster, stored, randomInt } = context;
  const storedByCode = groupToMap(stored.assignments.values(), ({ badgeCode }) => badgeCode);
  const usedCodes = new Set([...storedByCode.keys(), ...roster.rows.map((row) => row.badgeCode)]);

  const generateUniqueCode = (): string => {
    const code = generateBadgeCode(randomInt);
    if (usedCodes.has(code)) return generateUniqueCode();
    usedCodes.add(code);
    return code;
  };

  // Editing an assignment's `staffId` in the database leaves its code with two people.
  const hasExclusiveCode = ({ badgeCode, staffId }: Assignment) =>
    storedByCode.get(badgeCode)?.every((other) => other.staffId === staffId);

  return (
    rows: readonly RosterRow[],
    storedAssignments: readonly Assignment[],
  ): BadgeCodeChoice => {
    const storedCode = storedAssignments.find(hasExclusiveCode)?.badgeCode;
    const rosterCode = resolveSharedValue(context, rows, 'badgeCode', 'CPF');
    if (rosterCode === undefined) {
      return { code: storedCode ?? generateUniqueCode(), isOverride: false };
    }
    // A spreadsheet that drops a code's leading zeros must not invalidate the printed badge.
    const hasLostZeros = storedCode !== undefined && stripLeadingZeros(storedCode) === rosterCode;
    return { code: hasLostZeros ? storedCode : rosterCode, isOverride: true };
  };
}
