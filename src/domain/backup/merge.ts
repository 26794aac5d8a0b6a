import { bookmarkId, tidyTags, type Bookmark } from '../bookmark';
import type { FoundBookmark } from './found';

/** How a file's rows stand to the user's own. Nothing is ever removed. */
export type Merge<Row> = Readonly<{
  /** How many different rows the file holds. */
  foundCount: number;
  /** To be written without asking, since they take nothing away. */
  additions: readonly Row[];
  /** Would overwrite something that the user set. Where an addition has the same id, this goes after it. */
  replacements: readonly Row[];
}>;

/** Whether two JSON values are equal, whatever the order of their keys. */
export function isSame(one: unknown, other: unknown): boolean {
  if (typeof one !== 'object' || typeof other !== 'object' || !one || !other) return one === other;
  const keys = new Set([...Object.keys(one), ...Object.keys(other)]);
  return [...keys].every((key) => isSame(one[key as never], other[key as never]));
}

export function mergeRows<Row extends Readonly<{ id: string }>>(
  own: readonly Row[],
  found: readonly Row[],
  isEquivalent: (one: Row, other: Row) => boolean = isSame,
): Merge<Row> {
  const ownById = new Map(own.map((row) => [row.id, row]));
  const rows = [...new Map(found.map((row) => [row.id, row])).values()];
  return {
    foundCount: rows.length,
    additions: rows.filter(({ id }) => !ownById.has(id)),
    replacements: rows.filter((row) => ownById.has(row.id) && !isEquivalent(ownById.get(row.id)!, row)),
  };
}

/** A place has one bookmark, so a file's several for one place become one, with every note and tag. */
function onePerPlace(found: readonly FoundBookmark[], now: number): Map<string, Bookmark> {
  const groups = new Map<string, FoundBookmark[]>();
  for (const bookmark of found) {
    const id = bookmarkId(bookmark);
    if (!groups.get(id)?.push(bookmark)) groups.set(id, [bookmark]);
  }
  const joined = (group: FoundBookmark[]): Bookmark => {
    const earliest = group.reduce((least, { createdAt }) => Math.min(least, createdAt ?? Infinity), Infinity);
    return {
      ...group[0]!,
      note: [...new Set(group.map(({ note }) => note))].filter(Boolean).join('\n'),
      tags: tidyTags(group.flatMap(({ tags }) => tags)),
      createdAt: earliest === Infinity ? now : earliest,
    };
  };
  return new Map([...groups].map(([id, group]) => [id, joined(group)]));
}

/** A bookmark that the user has keeps its date, gains the file's tags, and takes the file's note if it has none. */
export function mergeBookmarks(
  own: readonly Bookmark[],
  found: readonly FoundBookmark[],
  now: number,
): Merge<Bookmark> {
  const ownById = new Map(own.map((bookmark) => [bookmarkId(bookmark), bookmark]));
  const foundById = onePerPlace(found, now);
  const [additions, replacements]: [Bookmark[], Bookmark[]] = [[], []];
  for (const [id, theirs] of foundById) {
    const mine = ownById.get(id);
    const merged = mine
      ? { ...mine, note: mine.note || theirs.note, tags: tidyTags([...mine.tags, ...theirs.tags]) }
      : theirs;
    if (!isSame(merged, mine)) additions.push(merged);
    if (theirs.note && theirs.note !== merged.note) replacements.push({ ...merged, note: theirs.note });
  }
  return { foundCount: foundById.size, additions, replacements };
}
