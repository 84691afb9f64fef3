/** A refusal of the operator's input, thrown before anything is written. */
export class InputError extends Error {
  override name = 'InputError';
}
