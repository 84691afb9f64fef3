import { range } from 'es-toolkit';
import {
  DEFAULT_UTC_OFFSET_MINUTES,
  type Assignment,
  type ExamEvent,
  type Room,
  type Site,
} from '../../domain/documents';
import { SHIFTS, type Role } from '../../domain/fields';
import { createPersonGenerator, type Person } from './people';
import { buildConsecutiveSchedule, type Schedule } from './schedule';
import { createSeededRandomInt } from './seededRandom';

/** A site also has one coordinator, and one room supervisor per room. */
export type SiteSize = {
  roomCount: number;
  supervisorCount: number;
  proctorCount: number;
  /** Readers, interpreters and gate staff, in rotation. */
  supportCount: number;
};

/** 60, 150 and 650 staff members. */
export const SITE_SIZES = {
  typical: { roomCount: 20, supervisorCount: 2, proctorCount: 34, supportCount: 3 },
  large: { roomCount: 40, supervisorCount: 5, proctorCount: 98, supportCount: 6 },
  campus: { roomCount: 220, supervisorCount: 22, proctorCount: 386, supportCount: 21 },
} satisfies Record<string, SiteSize>;

const SUPPORT_ROLES = ['reader', 'interpreter', 'other'] as const;
const ROOMS_PER_FLOOR = 5;
const FLOORS_PER_BUILDING = 2;

/** The fields that the back office writes; the server derives the rest. */
export type SourceAssignment = Omit<Assignment, 'staffName' | 'staffCpf' | 'supervisorName'>;
export type StaffMember = Person & { role: Role; assignments: SourceAssignment[] };
export type Dataset = { events: ExamEvent[]; sites: Site[]; rooms: Room[]; staff: StaffMember[] };
export type GeneratedSite = Dataset & { events: [ExamEvent]; sites: [Site] };

type SiteOptions = {
  size: SiteSize;
  seed: number;
  /** Starts every id and names the email domain. Lower-case letters, digits and hyphens. */
  idPrefix?: string;
  eventId?: string;
  utcOffsetMinutes?: number;
  /** By default the morning shift starts now and the afternoon shift six hours later. */
  schedule?: Schedule;
};

/**
 * Generates one event at one site, with every staff member confirmed on every shift. Each
 * supervisor has a consecutive range of rooms. Equal options give equal people and rooms.
 */
export function generateSite({
  size,
  seed,
  idPrefix = `seed${seed}`,
  eventId = `${idPrefix}-event`,
  utcOffsetMinutes = DEFAULT_UTC_OFFSET_MINUTES,
  schedule = buildConsecutiveSchedule(SHIFTS, new Date(), utcOffsetMinutes),
}: SiteOptions): GeneratedSite {
  const randomInt = createSeededRandomInt(seed);
  const generatePerson = createPersonGenerator(randomInt, idPrefix);
  const siteId = `${idPrefix}-site`;

  const rooms = range(size.roomCount).map((index): Room => {
    const floorIndex = Math.floor(index / ROOMS_PER_FLOOR);
    const buildingIndex = Math.floor(floorIndex / FLOORS_PER_BUILDING);
    const floor = String((floorIndex % FLOORS_PER_BUILDING) + 1);
    const doorNumber = buildingIndex * ROOMS_PER_FLOOR + (index % ROOMS_PER_FLOOR) + 1;
    return {
      id: `${idPrefix}-room-${index + 1}`,
      siteId,
      building: String.fromCharCode('A'.charCodeAt(0) + buildingIndex),
      floor,
      label: floor + String(doorNumber).padStart(2, '0'),
      capacity: 40,
      expectedCandidates: 30 + randomInt(9),
      expectedCandidatesByShift: null,
    };
  });

  function generateMember(role: Role, supervisor?: Person, room?: Room): StaffMember {
    const person = generatePerson();
    const assignments = schedule.shifts.map(({ shift, arrivalTime }): SourceAssignment => ({
      id: `${person.id}-${shift}`,
      eventId,
      staffId: person.id,
      siteId,
      roomId: room?.id ?? null,
      shift,
      role,
      roleLabel: role === 'other' ? 'Porteiro' : null,
      arrivalTime,
      supervisorId: supervisor?.id ?? null,
      status: 'confirmed',
      badgeCode: person.badgeCode,
    }));
    return { ...person, role, assignments };
  }

  const coordinator = generateMember('coordinator');
  const supervisors = range(size.supervisorCount).map(() =>
    generateMember('supervisor', coordinator),
  );

  function generateTeamMember(role: Role, index: number): StaffMember {
    const roomIndex = index % rooms.length;
    const supervisor = supervisors[Math.floor((roomIndex * supervisors.length) / rooms.length)];
    return generateMember(role, supervisor, role === 'other' ? undefined : rooms[roomIndex]);
  }

  return {
    events: [
      {
        id: eventId,
        title: 'Concurso Público da Prefeitura de Serra Clara',
        date: schedule.date,
        shifts: schedule.shifts.map(({ shift }) => shift),
        shiftEndsAt: Object.fromEntries(
          schedule.shifts.map(({ shift, endsAt }) => [shift, endsAt]),
        ),
      },
    ],
    sites: [
      {
        id: siteId,
        eventId,
        city: 'Serra Clara',
        school: 'Escola Estadual Cecília Meireles',
        address: 'Rua das Acácias, 420, Centro',
        utcOffsetMinutes,
      },
    ],
    rooms,
    staff: [
      coordinator,
      ...supervisors,
      ...range(size.roomCount).map((index) => generateTeamMember('room_supervisor', index)),
      ...range(size.proctorCount).map((index) => generateTeamMember('proctor', index)),
      ...range(size.supportCount).map((index) =>
        generateTeamMember(SUPPORT_ROLES[index % SUPPORT_ROLES.length] ?? 'other', index),
      ),
    ],
  };
}

/** The staff member at `index` among those who have `role`. */
export function getMemberByRole({ staff }: Dataset, role: Role, index = 0): StaffMember {
  const member = staff.filter((candidate) => candidate.role === role)[index];
  if (!member) throw new Error(`The dataset has no ${role} at index ${index}.`);
  return member;
}

/** The codes on the cards of the first `count` candidates of a room. */
export function generateCandidateCodes(room: Room, count = room.expectedCandidates): string[] {
  return range(count).map((index) => `INSC-${room.label}-${String(index + 1).padStart(3, '0')}`);
}
