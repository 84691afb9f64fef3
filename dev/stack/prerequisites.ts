import { randomInt } from 'node:crypto';
import getPort, { portNumbers } from 'get-port';
import which from 'which';

/** A fault in the developer's setup. Entry points print its message without a stack trace. */
export class PrerequisiteError extends Error {}

const REQUIRED_PROGRAMS = {
  java: 'Java is missing: install Java 17 or newer so that `java` is on PATH.',
  firebase: 'The Firebase CLI is missing: run `npm install --global firebase-tools`.',
};

/** Below the ephemeral range, so no outgoing connection takes a port before its server binds it. */
const FREE_PORT_RANGE = { min: 20_000, max: 32_000 };

export function checkRequiredPrograms(): void {
  for (const [program, message] of Object.entries(REQUIRED_PROGRAMS)) {
    if (!which.sync(program, { nothrow: true })) throw new PrerequisiteError(message);
  }
}

/** Resolves with `fixedPort` after checking that it is free, or with any free port if omitted. */
export async function allocatePort(
  name: string,
  host: string,
  fixedPort?: number,
): Promise<number> {
  const { min, max } = FREE_PORT_RANGE;
  const port = await getPort({ host, port: fixedPort ?? portNumbers(randomInt(min, max), max) });
  if (fixedPort !== undefined && port !== fixedPort) {
    throw new PrerequisiteError(
      `Port ${fixedPort} (${name}) is in use: stop the program that listens on it.`,
    );
  }
  return port;
}
