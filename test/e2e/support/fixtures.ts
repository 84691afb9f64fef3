import { expect, test as baseTest, type BrowserContextOptions } from '@playwright/test';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { getAdminClients } from '../../support/adminClients';
import { createPhone, type Phone } from './phone';
import { seedSite, type TestSite } from './seedSite';

type Fixtures = {
  /** Wraps `page`. An uncaught error or a request that leaves loopback fails the test. */
  phone: Phone;
  /** Adds a phone with storage of its own and the same checks. */
  openPhone: (options?: BrowserContextOptions) => Promise<Phone>;
  /** A site with the defaults of `seedSite`. */
  site: TestSite;
  database: Firestore;
  auth: Auth;
};

export const test = baseTest.extend<Fixtures>({
  baseURL: ({}, provide) => provide(process.env.SINETA_APP_URL),
  site: async ({}, provide) => provide(await seedSite()),
  database: ({}, provide) => provide(getAdminClients().database),
  auth: ({}, provide) => provide(getAdminClients().auth),
  phone: [
    async ({ page }, provide) => {
      const phone = await createPhone(page);
      await provide(phone);
      expect(phone.listViolations()).toEqual([]);
    },
    { auto: true },
  ],
  openPhone: async ({ browser }, provide) => {
    const phones: Phone[] = [];
    await provide(async (options) => {
      const phone = await createPhone(await (await browser.newContext(options)).newPage());
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(phones.flatMap((phone) => phone.listViolations())).toEqual([]);
  },
});

export { expect };
