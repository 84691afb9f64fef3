import { startTransition, useActionState } from 'react';
import { useStore } from 'zustand';
import { formatCpf } from '../../domain/cpf';
import { browserAddress } from '../browser/browserAddress';
import type { DevControls } from '../browser/devControls';
import type { TestLogin } from '../data/demoData';
import { TEST_PASSWORD, type Person } from '../data/people';
import { createInboxReader } from '../inboxReader';

export const INBOX_URL = `http://${browserAddress.host}:${browserAddress.ports.inbox}`;

const inbox = createInboxReader(() => INBOX_URL);

async function switchUser(
  { store, camera }: DevControls,
  { email, cpf, hasPassword }: Person,
): Promise<void> {
  const { session, pendingActions } = store.state.getState();
  if (
    pendingActions.length > 0 &&
    !window.confirm(`Sign out and discard ${pendingActions.length} unsent item(s)?`)
  )
    return;
  camera.state.setState({ codes: [] });
  if (session.status === 'signedIn') await store.signOut();
  if (hasPassword) return store.signInWithPassword({ email, password: TEST_PASSWORD });

  const mailCount = (await inbox.listMail(email)).length;
  await store.requestAccessCode({ email, cpf, locale: 'pt-BR' });
  await store.verifyAccessCode(await inbox.waitForAccessCode(email, mailCount));
}

type Props = { controls: DevControls; logins: TestLogin[] };

export function LoginSection({ controls, logins }: Props) {
  const session = useStore(controls.store.state, (state) => state.session);
  const [failure, signIn, isPending] = useActionState(
    (_previousFailure: string, member: Person) =>
      switchUser(controls, member).then(
        () => '',
        (error: unknown) => `${member.email}: ${String(error)}`,
      ),
    '',
  );

  return (
    <section>
      <h2>
        Sign in as <small>password {TEST_PASSWORD}</small>
      </h2>
      <div className="dev-buttons">
        {logins.map(({ label, member }) => (
          <button
            key={member.id}
            title={`${member.name}, CPF ${formatCpf(member.cpf)}`}
            disabled={isPending}
            aria-pressed={session.status === 'signedIn' && session.staffUser.id === member.id}
            onClick={() => startTransition(() => signIn(member))}
          >
            {label} <small>{member.email}</small>
          </button>
        ))}
      </div>
      {failure && <p role="alert">{failure}</p>}
    </section>
  );
}
