import { randomInt } from 'node:crypto';
import { generateSite, getMemberByRole, type SiteSize } from '../../../dev/data/generateSite';
import { seedDataset } from '../../../dev/data/seedDataset';
import { createUniqueId, getAdminClients } from '../../support/adminClients';

const SMALLEST_SITE: SiteSize = {
  roomCount: 1,
  supervisorCount: 1,
  proctorCount: 1,
  supportCount: 0,
};

/** Four people, since each staff user and assignment fires a trigger in the shared emulator. */
export async function seedSite() {
  const site = generateSite({
    size: SMALLEST_SITE,
    seed: randomInt(2 ** 31),
    idPrefix: createUniqueId('sync'),
  });
  const admin = getAdminClients();
  await seedDataset(admin, site);
  return {
    ...admin,
    site,
    room: site.rooms[0]!,
    coordinator: getMemberByRole(site, 'coordinator'),
    supervisor: getMemberByRole(site, 'supervisor'),
    roomSupervisor: getMemberByRole(site, 'room_supervisor'),
    proctor: getMemberByRole(site, 'proctor'),
    async listDocuments(collection: string) {
      const query = admin.database.collection(collection).where('siteId', '==', site.sites[0].id);
      return (await query.get()).docs.map((document) => document.data());
    },
  };
}
