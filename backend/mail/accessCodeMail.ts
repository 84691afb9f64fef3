import { escape } from 'es-toolkit';
import type { StaffUser } from '../../domain/documents';
import type { Locale } from '../../domain/fields';
import { ACCESS_CODE_VALIDITY_MINUTES } from '../../domain/limits';
import type { Mail } from './mailer';

const MESSAGES = {
  'pt-BR': {
    subject: 'Seu código de acesso ao Sineta',
    salutation: 'Olá',
    instruction: 'Digite este código no aplicativo Sineta:',
    validity: `O código vale por ${ACCESS_CODE_VALIDITY_MINUTES} minutos e só pode ser usado uma vez.`,
    warning:
      'Não informe o código a ninguém, nem mesmo à coordenação. Se você não pediu um código, ignore este e-mail.',
  },
  en: {
    subject: 'Your Sineta access code',
    salutation: 'Hello',
    instruction: 'Enter this code in the Sineta app:',
    validity: `The code is valid for ${ACCESS_CODE_VALIDITY_MINUTES} minutes and can be used only once.`,
    warning:
      'Do not share the code with anyone, not even your coordinator. If you did not ask for a code, ignore this email.',
  },
} satisfies Record<Locale, Record<string, string>>;

/** The subject omits the code, because lock screens and mail server logs show subjects. */
export function buildAccessCodeMail(
  { name, email }: Pick<StaffUser, 'name' | 'email'>,
  code: string,
  locale: Locale,
): Mail {
  const { subject, salutation, instruction, validity, warning } = MESSAGES[locale];
  const greeting = `${salutation}, ${name}.`;
  return {
    to: { name, address: email },
    subject,
    text: `${[greeting, instruction, code, validity, warning].join('\n\n')}\n`,
    html: `<!doctype html>
<html lang="${locale}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>${subject}</title>
  </head>
  <body>
    <div style="max-width: 480px; margin: 0 auto; padding: 24px; font: 16px/1.5 Helvetica, Arial, sans-serif">
      <h1 style="margin: 0 0 24px; font-size: 22px">Sineta</h1>
      <p>${escape(greeting)}</p>
      <p>${instruction}</p>
      <p style="padding: 16px; border: 2px solid; border-radius: 14px; font-size: 34px; font-weight: bold; letter-spacing: 6px; text-align: center">${code}</p>
      <p>${validity}</p>
      <p style="font-size: 14px">${warning}</p>
    </div>
  </body>
</html>
`,
  };
}
