import type { Assignment, Room, Site } from '../../domain/documents';
import type { Role, Shift } from '../../domain/fields';

// The office's Portuguese vocabulary, read from rosters and printed on badges and exported sheets.

export const ROLE_LABELS: Record<Role, string> = {
  coordinator: 'Coordenador(a)',
  supervisor: 'Supervisor(a)',
  room_supervisor: 'Chefe de sala',
  proctor: 'Fiscal de sala',
  reader: 'Ledor(a)',
  interpreter: 'Intérprete de Libras',
  other: 'Apoio',
};

export const SHIFT_LABELS: Record<Shift, string> = { morning: 'Manhã', afternoon: 'Tarde' };

export const STATUS_LABELS: Record<Assignment['status'], string> = {
  confirmed: 'Confirmado',
  invited: 'Convidado',
  cancelled: 'Cancelado',
};

/** Alphabetical order in Portuguese, with `Sala 9` before `Sala 10`. */
export const compareLabels = new Intl.Collator('pt-BR', { numeric: true }).compare;

export function formatRole({ role, roleLabel }: Assignment): string {
  return (role === 'other' && roleLabel) || ROLE_LABELS[role];
}

export function formatSite({ school, city }: Pick<Site, 'school' | 'city'>): string {
  return `${school}, ${city}`;
}

export function formatRoom({ label, building, floor }: Room): string {
  const parts = [
    ['Sala', label],
    ['Bloco', building],
    ['Andar', floor],
  ] as const;
  return parts
    .filter(([, value]) => value !== '')
    .map(([noun, value]) => (new RegExp(noun, 'i').test(value) ? value : `${noun} ${value}`))
    .join(', ');
}

export function compareSites(left: Site, right: Site): number {
  return compareLabels(left.city, right.city) || compareLabels(left.school, right.school);
}
