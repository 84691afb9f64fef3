import { randomBytes } from 'node:crypto';
import { connectAdminClients, type AdminClients } from '../../dev/stack/adminClients';
import { readStackAddress } from '../../dev/stack/stackAddress';

export function createUniqueId(prefix: string): string {
  return `${prefix}-${randomBytes(5).toString('hex')}`;
}

/** Clients of the project that the functions and the app use. Triggers fire on its writes. */
export function getAdminClients(): AdminClients {
  return connectAdminClients(readStackAddress());
}

/** Clients of a new, empty project, which has no triggers, callables or client sign-in. */
export function createIsolatedAdminClients(): AdminClients {
  return connectAdminClients(readStackAddress(), createUniqueId('demo'));
}
