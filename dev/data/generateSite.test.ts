import { expect, test } from 'vitest';
import { isValidCpf } from '../../domain/cpf';
import { emailSchema } from '../../domain/credentials';
import { assignmentSchema, roomSchema } from '../../domain/documents';
import { generateSite, SITE_SIZES } from './generateSite';
import { buildStandardSchedule } from './schedule';

const schedule = buildStandardSchedule(new Date('2027-03-14T12:00:00Z'), -180);

test.each([
  ['typical', 20, 60],
  ['large', 40, 150],
  ['campus', 220, 650],
])('a %s site has %i rooms and %i distinct, valid staff members', (name, roomCount, staffCount) => {
  const { rooms, staff } = generateSite({ size: SITE_SIZES[name], seed: 1, schedule });
  const assignments = assignmentSchema.array().parse(staff.flatMap((member) => member.assignments));

  expect(new Set(rooms.map((room) => roomSchema.parse(room).label)).size).toBe(roomCount);
  expect(assignments).toHaveLength(staffCount * 2);
  for (const field of ['id', 'authId', 'name', 'cpf', 'email', 'badgeCode']) {
    expect(new Set(staff.map((member) => member[field])).size).toBe(staffCount);
  }
  expect(
    staff.filter(({ cpf, email }) => !isValidCpf(cpf) || !emailSchema.safeParse(email).success),
  ).toEqual([]);
});

test('the seed determines the site', () => {
  const generateWithSeed = (seed) =>
    generateSite({ size: SITE_SIZES.typical, seed, idPrefix: 'site', schedule });
  expect(generateWithSeed(7)).toEqual(generateWithSeed(7));
  expect(generateWithSeed(7).staff[0].cpf).not.toBe(generateWithSeed(8).staff[0].cpf);
});
