import { createTransport } from 'nodemailer';
import { z } from 'zod';

const IMPLICIT_TLS_PORT = 465;
const SMTP_TIMEOUT_MS = 30_000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '::1'];
/** Nodemailer's codes for failures that have no SMTP reply and that a retry can resolve. */
const NETWORK_ERROR_CODES = ['ECONNECTION', 'ESOCKET', 'ETIMEDOUT', 'EDNS'];

export type Mail = {
  to: { name: string; address: string };
  subject: string;
  text: string;
  html: string;
};
export type Mailer = { sendMail(mail: Mail): Promise<unknown> };
type SmtpSettings = { host: string; port: number; user: string; password: string; from: string };

/** Requires TLS, with a verified certificate, unless `host` is the loopback interface. */
export function buildTransportOptions({ host, port, user, password }: SmtpSettings) {
  const isLoopback = LOOPBACK_HOSTS.includes(host);
  return {
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: !isLoopback,
    ignoreTLS: isLoopback,
    auth: user ? { user, pass: password } : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
}

export function createSmtpMailer(settings: SmtpSettings): Mailer {
  return createTransport(buildTransportOptions(settings), {
    from: settings.from,
    headers: { 'Auto-Submitted': 'auto-generated' },
  });
}

const mailErrorSchema = z
  .object({ code: z.string(), responseCode: z.number(), permanent: z.boolean() })
  .partial()
  .catch({});

/** Omits the error's message and the server's reply, which can quote the recipient or the mail. */
export function describeMailFailure(error: unknown) {
  const { code = 'unknown', responseCode, permanent } = mailErrorSchema.parse(error);
  const isPermanent = permanent ?? !NETWORK_ERROR_CODES.includes(code);
  return { kind: isPermanent ? 'permanent' : 'transient', errorCode: code, responseCode } as const;
}
