export type Clock = {
  /** The time in milliseconds. */
  now(): number;
};

/** The time of a clock that counts from the epoch, as an ISO 8601 instant. */
export function getInstant(clock: Clock): string {
  return new Date(clock.now()).toISOString();
}
