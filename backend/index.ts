import { delay } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { FUNCTIONS_REGION } from '../domain/callables';
import { deliverAccessCode } from './access/deliverAccessCode';
import { requestAccessCode as handleRequestAccessCode } from './access/requestAccessCode';
import { syncPasswordStatus as handleSyncPasswordStatus } from './access/syncPasswordStatus';
import { verifyAccessCode as handleVerifyAccessCode } from './access/verifyAccessCode';
import { syncActions as handleSyncActions } from './actions/syncActions';
import { sendComplaint as handleSendComplaint } from './complaints/sendComplaint';
import type { AccessCodeDependencies, HandlerDependencies } from './dependencies';
import { handleAssignmentWrite, handleStaffUserWrite } from './derived/triggers';
import { createSmtpMailer } from './mail/mailer';

const smtpHost = defineString('SMTP_HOST', { description: 'Host name of the SMTP server' });
const smtpPort = defineInt('SMTP_PORT', {
  default: 587,
  description: '465 for implicit TLS; any other port uses STARTTLS',
});
const smtpUser = defineString('SMTP_USER', {
  default: '',
  description: 'SMTP user name; empty for a relay without authentication',
});
const mailFrom = defineString('MAIL_FROM', { description: 'From header of access code mail' });
const minInstances = defineInt('MIN_INSTANCES', {
  default: 0,
  description: 'Idle instances of syncActions and of each code sign-in function',
});
const smtpPassword = defineSecret('SMTP_PASSWORD');
const hmacKey = defineSecret('ACCESS_CODE_HMAC_KEY');

const MAX_EVENT_TIMEOUT_SECONDS = 540;

setGlobalOptions({ region: FUNCTIONS_REGION, memory: '512MiB', maxInstances: 100 });
initializeApp();

function getDependencies(): HandlerDependencies {
  return { database: getFirestore(), auth: getAuth(), clock: Date };
}

function getAccessCodeDependencies(): AccessCodeDependencies {
  return { ...getDependencies(), hmacKey: hmacKey.value() };
}

export const requestAccessCode = onCall({ minInstances, secrets: [hmacKey] }, (request) =>
  handleRequestAccessCode(getAccessCodeDependencies(), request),
);

export const verifyAccessCode = onCall({ minInstances, secrets: [hmacKey] }, (request) =>
  handleVerifyAccessCode(getAccessCodeDependencies(), request),
);

export const syncPasswordStatus = onCall((request) =>
  handleSyncPasswordStatus(getDependencies(), request),
);

export const syncActions = onCall({ minInstances }, (request) =>
  handleSyncActions(getDependencies(), request),
);

export const sendComplaint = onCall((request) => handleSendComplaint(getDependencies(), request));

export const onAccessCodeRequested = onDocumentCreated(
  {
    document: 'accessCodeRequests/{requestId}',
    minInstances,
    secrets: [hmacKey, smtpPassword],
    retry: true,
    timeoutSeconds: MAX_EVENT_TIMEOUT_SECONDS,
  },
  ({ params }) => {
    const mailer = createSmtpMailer({
      host: smtpHost.value(),
      port: smtpPort.value(),
      user: smtpUser.value(),
      password: smtpPassword.value(),
      from: mailFrom.value(),
    });
    return deliverAccessCode({ ...getAccessCodeDependencies(), mailer, delay }, params.requestId);
  },
);

export const onAssignmentWritten = onDocumentWritten(
  { document: 'assignments/{assignmentId}', retry: true },
  ({ data, params }) => {
    const change = { before: data?.before.data(), after: data?.after.data() };
    return handleAssignmentWrite(getDependencies(), { id: params.assignmentId, ...change });
  },
);

export const onStaffUserWritten = onDocumentWritten(
  { document: 'staffUsers/{staffId}', retry: true },
  ({ data, params }) => {
    const change = { before: data?.before.data(), after: data?.after.data() };
    return handleStaffUserWrite(getDependencies(), { id: params.staffId, ...change });
  },
);
