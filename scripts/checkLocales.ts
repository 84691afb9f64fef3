import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LOCALES } from '../domain/fields';
import { compareLocales } from './compareLocales';

function readCatalog(locale: string): Record<string, unknown> {
  const directory = path.join(__dirname, '../src/i18n/locales', locale);
  return Object.fromEntries(
    readdirSync(directory)
      .filter((file) => file.endsWith('.json'))
      .map((file) => [
        path.parse(file).name,
        JSON.parse(readFileSync(path.join(directory, file), 'utf8')),
      ]),
  );
}

const problems = compareLocales(
  Object.fromEntries(LOCALES.map((locale) => [locale, readCatalog(locale)])),
);
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log(`${LOCALES.join(' and ')} have the same keys and variables.`);
}
