import type { networkInterfaces } from 'node:os';
import { PrerequisiteError } from '../stack/prerequisites';

const VIRTUAL_INTERFACE_PATTERN =
  /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|utun|tun|tailscale)/;

/** The IPv4 address at which a phone on the same network reaches this machine. */
export function findLanAddress(interfaces: ReturnType<typeof networkInterfaces>): string {
  const lanInterface = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) {
    throw new PrerequisiteError("--lan found no network address: join the phone's Wi-Fi network.");
  }
  return lanInterface.address;
}
