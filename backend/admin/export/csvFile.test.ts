import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { writeTemporaryFile } from '../../../test/fixtures/roster';
import { writeCsvFile } from './csvFile';

it.each([
  ['=1+1', "'=1+1"],
  [' \t@SUM(A1)', "'@SUM(A1)"],
  ['+55 43', "'+55 43"],
  ['-1', "'-1"],
  ['a,=1', '"a,=1"'],
  ['a;"b"\n=1', '"a;""b""\n=1"'],
  ['007', "'007"],
  ['1234567890123456', "'1234567890123456"],
  ['1/2', "'1/2"],
  ['12E3', "'12E3"],
  ['007.001.004-82', '007.001.004-82'],
  ['114', '114'],
  [0, '0'],
  [-2, '-2'],
  [false, 'Não'],
  [null, ''],
  [
    { instant: '2030-03-10T02:05:09.000Z', site: { utcOffsetMinutes: -300 } },
    '09/03/2030 21:05:09',
  ],
])('writes %j as %j', async (cell, expected) => {
  const filePath = writeTemporaryFile('');
  await writeCsvFile(filePath, { titles: ['Ação', 'Valor'], rows: [['x', cell]] });
  expect(readFileSync(filePath, 'utf8')).toBe(`\uFEFFAção;Valor\r\nx;${expected}\r\n`);
});
