import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { expect, it } from 'vitest';
import { createTemporaryDirectory, getRecord, ROSTER_RECORDS } from '../../fixtures/roster';
import { createBackOffice } from './backOffice';

it('prints confirmed staff by site and name, without CPFs, and filters by school or CPF', async () => {
  const office = createBackOffice();
  await office.importRecords(ROSTER_RECORDS);
  const filePath = path.join(createTemporaryDirectory(), 'print', 'badges.pdf');
  const generateBadges = (...args: string[]) =>
    office.runCommand('generate-badges', '--output-file', filePath, ...args);
  const readText = () => execFileSync('pdftotext', ['-raw', filePath, '-'], { encoding: 'utf8' });

  expect((await generateBadges()).stdout).toContain('badges: 8, pages: 2');
  expect(readText()).toMatch(
    /Érico.*Lívia.*Noêmia.*Teresa.*Manhã e Tarde.*Wágner.*Zacarias.*Eletricista.*\f.*Ubiratã.*Yara/s,
  );
  expect(readText()).not.toMatch(/Glória|\d{3}\.?\d{3}\.?\d{3}/);

  expect((await generateBadges('--school', 'encontro das aguas')).stdout).toContain('badges: 2,');

  expect((await generateBadges('--cpf', getRecord('Lívia').CPF)).stdout).toContain('badges: 1,');
  expect(readText()).toMatch(
    /Concurso\n10\/03\/2024.*Chefe de sala\nManhã · Sala 07.*Fiscal de sala\nTarde · Sala 114/s,
  );
  expect(readText()).toContain((await office.readPerson('Lívia')).assignment.badgeCode);

  expect((await generateBadges('--cpf', getRecord('Glória').CPF)).exitCode).toBe(1);
  expect((await generateBadges('--event', 'other')).stderr).toContain('events/other is missing');
});
