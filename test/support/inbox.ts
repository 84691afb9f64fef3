import { createInboxReader } from '../../dev/inboxReader';
import { getServiceUrl, readStackAddress } from '../../dev/stack/stackAddress';

export const { listMail, waitForMail, waitForAccessCode } = createInboxReader(() =>
  getServiceUrl(readStackAddress(), 'inbox'),
);
