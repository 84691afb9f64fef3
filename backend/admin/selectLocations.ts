import type { Room, Site } from '../../domain/documents';
import { InputError } from './inputError';
import { compareLabels, formatRoom, formatSite } from './labels';
import { getMatchKey, isSameName } from './matchKey';

const MAX_LISTED_NAMES = 10;

function formatNames(names: string[]): string {
  const listed = names.sort(compareLabels).slice(0, MAX_LISTED_NAMES);
  const remainder =
    names.length > listed.length ? `\n  and ${names.length - listed.length} more` : '';
  return listed.map((name) => `\n  ${name}`).join('') + remainder;
}

/** Returns the items that pass the first of `filters` that any item passes. */
function selectItems<Item>(
  option: string,
  items: readonly Item[],
  formatItem: (item: Item) => string,
  filters: ((item: Item) => boolean)[],
): [Item, ...Item[]] {
  for (const filter of filters) {
    const [match, ...otherMatches] = items.filter(filter);
    if (match) return [match, ...otherMatches];
  }
  throw new InputError(`${option} matches none of:${formatNames(items.map(formatItem))}`);
}

function requireSingleItem<Item>(
  option: string,
  matches: [Item, ...Item[]],
  formatItem: (item: Item) => string,
): Item {
  if (matches.length === 1) return matches[0];
  throw new InputError(
    `${option} is ambiguous; pass one of:${formatNames(matches.map(formatItem))}`,
  );
}

/** Selects by id or full name, else by the school's name, else by any part of the full name. */
export function selectSites(sites: Iterable<Site>, text: string): [Site, ...Site[]] {
  const key = getMatchKey(text);
  return selectItems(`--school "${text}"`, [...sites], formatSite, [
    (site) => site.id === text || getMatchKey(formatSite(site)) === key,
    (site) => getMatchKey(site.school) === key,
    (site) => key !== '' && getMatchKey(formatSite(site)).includes(key),
  ]);
}

export function selectSingleSite(sites: Iterable<Site>, text: string): Site {
  return requireSingleItem(`--school "${text}"`, selectSites(sites, text), formatSite);
}

/** Selects by label, else by id or by the full name with building and floor. */
export function selectSingleRoom(rooms: readonly Room[], text: string): Room {
  const option = `--room "${text}"`;
  const matches = selectItems(option, rooms, formatRoom, [
    (room) => isSameName(room.label, text),
    (room) => room.id === text || isSameName(formatRoom(room), text),
  ]);
  return requireSingleItem(option, matches, formatRoom);
}
