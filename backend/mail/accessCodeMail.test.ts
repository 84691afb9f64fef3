import { describe, expect, it } from 'vitest';
import { buildAccessCodeMail } from './accessCodeMail';

const recipient = { name: 'Ana Conceição', email: 'ana@example.test' };

describe('buildAccessCodeMail', () => {
  it.each([
    ['pt-BR', 'Olá, Ana Conceição.', '10 minutos'],
    ['en', 'Hello, Ana Conceição.', '10 minutes'],
  ] as const)(
    'states the code and its validity in %s, with no link or image',
    (locale, greeting, validity) => {
      const { subject, text, html } = buildAccessCodeMail(recipient, '012345', locale);

      for (const body of [text, html]) {
        expect(body).toContain(greeting);
        expect(body).toContain(validity);
        expect(body.match(/\d{6}/g)).toEqual(['012345']);
        expect(body).not.toMatch(/https?:|href|src=|url\(/);
      }
      expect(html).toContain(`lang="${locale}"`);
      expect(subject).not.toContain('012345');
    },
  );

  it('escapes the name in the HTML part only', () => {
    const name = `<b>D'Ávila</b> & "Filha"`;

    const { text, html } = buildAccessCodeMail({ ...recipient, name }, '012345', 'en');

    expect(text).toContain(name);
    expect(html).toContain('&lt;b&gt;D&#39;Ávila&lt;/b&gt; &amp; &quot;Filha&quot;');
  });
});
