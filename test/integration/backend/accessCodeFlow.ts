import { deliverAccessCode } from '../../../backend/access/deliverAccessCode';
import { requestAccessCode } from '../../../backend/access/requestAccessCode';
import { verifyAccessCode } from '../../../backend/access/verifyAccessCode';
import type { Mail, Mailer } from '../../../backend/mail/mailer';
import { createIsolatedBackend } from './isolatedBackend';

/** The code sign-in handlers, in-process. `codes` collects the code of every attempted mail. */
export async function createAccessCodeFlow(mailer?: Mailer) {
  const backend = await createIsolatedBackend();
  const codes: string[] = [];
  const dependencies = {
    ...backend.dependencies,
    delay: async (durationMs: number) => void backend.clock.advanceSeconds(durationMs / 1000),
    mailer: {
      sendMail: async (mail: Mail) => {
        codes.push(/^\d{6}$/m.exec(mail.text)[0]);
        await mailer?.sendMail(mail);
      },
    },
  };
  const { proctor } = backend.members;

  /** Calls the callable, then does the work of its trigger. */
  const requestCode = async ({ cpf, email } = proctor) => {
    const reply = await requestAccessCode(dependencies, { data: { cpf, email } });
    for (const { id } of await backend.database.collection('accessCodeRequests').listDocuments()) {
      await deliverAccessCode(dependencies, id);
    }
    return reply;
  };

  /** Resolves with the reply, or with the code and details of the refusal. */
  const verifyCode = (code: string, { cpf, email } = proctor) =>
    verifyAccessCode(dependencies, { data: { cpf, email, code } }).catch((error) => {
      if (!error.details?.errorCode) throw error;
      return { code: error.code, ...error.details };
    });

  const getWrongCode = () =>
    ['000000', '000001', '000002'].find((code) => !codes.slice(-2).includes(code));

  return { ...backend, dependencies, codes, requestCode, verifyCode, getWrongCode };
}
