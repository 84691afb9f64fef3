import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { write } from 'firebase-functions/logger';
import { createTransport } from 'nodemailer';
import { SMTPServer } from 'smtp-server';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { requestAccessCode } from '../../../backend/access/requestAccessCode';
import { buildTransportOptions, createSmtpMailer } from '../../../backend/mail/mailer';
import { LOOPBACK_HOST } from '../../../dev/constants';
import { waitUntil } from '../../../dev/stack/waitUntil';
import { createAccessCodeFlow } from './accessCodeFlow';

vi.mock('firebase-functions/logger', () => ({ write: vi.fn() }));
beforeEach(() => void vi.mocked(write).mockClear());

/** A server without TLS. `getReplyCode` receives the index of each message that it is sent. */
async function startSmtpServer(getReplyCode: (messageIndex: number) => number) {
  const messages: string[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, _session, respond) {
      const responseCode = getReplyCode(messages.length);
      const message = await text(stream);
      messages.push(message);
      const error = Object.assign(new Error(`Refused: ${/^\d{6}/m.exec(message)}`), {
        responseCode,
      });
      respond(responseCode === 250 ? null : error);
    },
  });
  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  const { port } = listener.address();
  const settings = {
    host: LOOPBACK_HOST,
    port,
    user: '',
    password: '',
    from: 'sineta@example.test',
  };
  return { messages, settings };
}

describe('access code mail delivery', () => {
  it('retries a transient SMTP failure with the same code', async () => {
    const { messages, settings } = await startSmtpServer((index) => (index < 2 ? 451 : 250));
    const { codes, requestCode, verifyCode } = await createAccessCodeFlow(
      createSmtpMailer(settings),
    );

    await requestCode();

    expect(messages).toEqual(Array(3).fill(expect.stringContaining(codes[0])));
    expect(await verifyCode(codes[0])).toHaveProperty('token');
    expect(write).not.toHaveBeenCalled();
  });

  it('retries until the code expires, then logs the failure', async () => {
    const { settings } = await startSmtpServer(() => 451);
    const { clock, requestCode } = await createAccessCodeFlow(createSmtpMailer(settings));
    const startTime = clock.now();

    await requestCode();

    expect(Math.floor((clock.now() - startTime) / 60_000)).toBe(10);
    expect(write).toHaveBeenCalledExactlyOnceWith(
      expect.objectContaining({ kind: 'transient', responseCode: 451 }),
    );
  });

  it("logs a permanent failure without the server's reply, which quotes the code", async () => {
    const { messages, settings } = await startSmtpServer(() => 550);
    const { members, requestCode } = await createAccessCodeFlow(createSmtpMailer(settings));

    await requestCode();

    expect(messages).toHaveLength(1);
    expect(write).toHaveBeenCalledExactlyOnceWith({
      severity: 'ERROR',
      message: 'Access code mail was not delivered',
      staffId: members.proctor.id,
      kind: 'permanent',
      errorCode: 'EMESSAGE',
      responseCode: 550,
    });
  });

  it("sends nothing without TLS when it has a remote host's options", async () => {
    const { messages, settings } = await startSmtpServer(() => 250);
    const remoteOptions = buildTransportOptions({ ...settings, host: 'smtp.example.test' });
    const { requestCode } = await createAccessCodeFlow(
      createTransport({ ...remoteOptions, host: LOOPBACK_HOST }),
    );

    await requestCode();

    expect(messages).toEqual([]);
    expect(write).toHaveBeenCalledExactlyOnceWith(expect.objectContaining({ errorCode: 'ETLS' }));
  });

  it('answers requests while the SMTP server is stalled', async () => {
    const stall = new AbortController();
    const flow = await createAccessCodeFlow({ sendMail: () => once(stall.signal, 'abort') });
    const stalledDelivery = flow.requestCode();
    await waitUntil(() => flow.codes.length > 0);
    flow.clock.advanceSeconds(60);

    const reply = await requestAccessCode(flow.dependencies, { data: flow.members.proctor.user });

    expect(reply).toMatchObject({ retryAfterSeconds: 60 });
    expect(await flow.readCollection('accessCodeRequests')).toHaveLength(2);
    stall.abort();
    await stalledDelivery;
  });
});
