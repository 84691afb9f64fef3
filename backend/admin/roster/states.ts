const BRASILIA_TIME_STATES = 'AL AP BA CE DF ES GO MA MG PA PB PI PR RJ RN RS SC SE SP TO';

/** The time zones of each Brazilian state in hours from UTC, that of its capital first. */
export const UTC_OFFSET_HOURS_BY_STATE = new Map<string, readonly number[]>([
  ...BRASILIA_TIME_STATES.split(' ').map((state) => [state, [-3]] as const),
  ['AC', [-5]],
  ['AM', [-4, -5]],
  ['MS', [-4]],
  ['MT', [-4]],
  ['PE', [-3, -2]],
  ['RO', [-4]],
  ['RR', [-4]],
]);
