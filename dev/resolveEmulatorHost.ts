import { LOOPBACK_HOST } from './constants';

/** The emulators run on the machine that serves the bundle, whose `host[:port]` is `hostUri`. */
export function resolveEmulatorHost(hostUri: string | undefined): string {
  const hostname = hostUri ? new URL(`http://${hostUri}`).hostname : 'localhost';
  // The emulators listen on IPv4 only, and `localhost` can resolve to ::1.
  return hostname === 'localhost' ? LOOPBACK_HOST : hostname;
}
