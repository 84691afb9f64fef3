import { flattenObject, uniq } from 'es-toolkit';

/** Translations by namespace. */
type Catalog = Record<string, unknown>;

function listVariables(text: string): string {
  const names = [...text.matchAll(/{{-?\s*([^\s,}]+)/g)].map(([, name]) => name);
  return uniq(names).sort().join(', ');
}

/** Describes each key that a locale lacks, leaves empty, or gives other interpolation variables. */
export function compareLocales(catalogs: Record<string, Catalog>): string[] {
  const locales = Object.entries(catalogs).map(([name, catalog]) => ({
    name,
    texts: new Map<string, unknown>(Object.entries(flattenObject(catalog))),
  }));
  const keys = uniq(locales.flatMap(({ texts }) => [...texts.keys()]));

  return keys.flatMap((key) => {
    const incomplete = locales.filter(({ texts }) => !texts.get(key));
    if (incomplete.length > 0) return incomplete.map(({ name }) => `${key} is missing in ${name}`);

    const variables = locales.map(({ texts }) => listVariables(String(texts.get(key))));
    if (uniq(variables).length === 1) return [];
    const details = locales.map(({ name }, index) => `[${variables[index]}] in ${name}`);
    return [`${key} has the variables ${details.join(' and ')}`];
  });
}
