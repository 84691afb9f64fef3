import { toString as renderQrCode } from 'qrcode';
import { formatCpf } from '../../domain/cpf';
import { DEV_PORTS, LOOPBACK_HOST } from '../constants';
import type { TestLogin } from '../data/demoData';
import { TEST_PASSWORD } from '../data/people';

async function formatExpoGoLines(host: string): Promise<string[]> {
  const url = `exp://${host}:${DEV_PORTS.app}`;
  return [
    `  Expo Go       ${url} (anyone on this network can reach the emulators)`,
    await renderQrCode(url, { type: 'terminal', small: true }),
  ];
}

function formatLogin({ label, member }: TestLogin): string {
  return `  ${label.padEnd(24)}${member.email.padEnd(29)}CPF ${formatCpf(member.cpf)}`;
}

export async function formatSummary(
  host: string,
  logFile: string,
  logins: TestLogin[],
): Promise<string> {
  return [
    '',
    'Sineta is running. Ctrl-C stops everything.',
    '',
    `  App           http://${LOOPBACK_HOST}:${DEV_PORTS.app}`,
    `  Inbox         http://${host}:${DEV_PORTS.inbox}`,
    `  Emulator log  ${logFile}`,
    ...(host === LOOPBACK_HOST ? [] : await formatExpoGoLines(host)),
    '',
    `Test logins (password ${TEST_PASSWORD}; access codes arrive in the inbox):`,
    '',
    ...logins.map(formatLogin),
    '',
  ].join('\n');
}
