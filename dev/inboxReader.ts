import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { waitUntil } from './stack/waitUntil';

const mailListSchema = z.array(
  z.object({
    subject: z.string(),
    text: z.string().default(''),
    html: z.string().default(''),
    time: z.iso.datetime(),
    to: z.array(z.object({ address: z.string() })),
  }),
);

/** Reads the development inbox through MailDev's REST API. */
export function createInboxReader(getInboxUrl: () => string) {
  /** The messages delivered to `recipient`, oldest first. */
  async function listMail(recipient: string) {
    const response = await fetch(`${getInboxUrl()}/api/email`);
    return sortBy(mailListSchema.parse(await response.json()), ['time']).filter(({ to }) =>
      to.some(({ address }) => address === recipient),
    );
  }

  /** Waits for the message at `index` among those delivered to `recipient`. */
  function waitForMail(recipient: string, index = 0) {
    return waitUntil(async () => (await listMail(recipient))[index], {
      description: `the message at index ${index} to ${recipient}`,
    });
  }

  async function waitForAccessCode(recipient: string, index = 0): Promise<string> {
    const { text } = await waitForMail(recipient, index);
    const code = text.match(/\b\d{6}\b/)?.[0];
    if (!code) throw new Error(`The message to ${recipient} has no 6-digit code: ${text}`);
    return code;
  }

  return { listMail, waitForMail, waitForAccessCode };
}
