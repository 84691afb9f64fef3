import { execFileSync } from 'node:child_process';
import { createWriteStream, readFileSync } from 'node:fs';
import path from 'node:path';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { createTemporaryDirectory } from '../../../test/fixtures/roster';
import { renderBadges } from './renderBadges';

const EVENT = { title: 'Concurso Público Nacional '.repeat(7), date: '2030-03-10' };
const DUTY = {
  role: 'Intérprete de Libras',
  shiftsAndRoom: 'Manhã · Sala Laboratório 2, Bloco Anexo Norte, Andar Térreo',
};
const CODES = [
  '000123',
  'crachá nº 7',
  `https://example.org/${'x'.repeat(120)}`,
  ...range(6).map((index) => `SNT-WWWW-MMM${index}`),
];
const BADGES = CODES.map((code) => ({
  name: 'Maria da Conceição Albuquerque de Vasconcelos Figueiredo Neta',
  code,
  duties: [DUTY, DUTY],
}));
const GROUPS = [
  { siteName: 'Colégio Estadual Ipê Roxo, Londrina', badges: BADGES },
  { siteName: 'E. M. Encontro das Águas, Manaus', badges: BADGES.slice(0, 1) },
];

prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
});

async function decodePage(filePath: string, pageNumber: string): Promise<string[]> {
  const image = execFileSync('pdftoppm', [
    '-png',
    '-r',
    '200',
    '-f',
    pageNumber,
    '-singlefile',
    filePath,
  ]);
  const results = await readBarcodes(image, { formats: ['QRCode'] });
  return results.map(({ text }) => text).sort();
}

it('renders scannable codes beside long text, and starts each site on a new page', async () => {
  const filePath = path.join(createTemporaryDirectory(), 'badges.pdf');
  expect(await renderBadges(EVENT, GROUPS, createWriteStream(filePath))).toBe(3);
  expect(await decodePage(filePath, '1')).toEqual(CODES.slice(0, 8).sort());
  expect(await decodePage(filePath, '2')).toEqual(CODES.slice(8));
  expect(await decodePage(filePath, '3')).toEqual(CODES.slice(0, 1));
});

it('rejects when the destination cannot be written', async () => {
  const destination = createWriteStream(createTemporaryDirectory());
  await expect(renderBadges(EVENT, GROUPS, destination)).rejects.toThrow('EISDIR');
});
