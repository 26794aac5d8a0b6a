import fc from 'fast-check';
import { bookmarkId } from '../bookmark';
import { mergeBookmarks, mergeRows } from './merge';

const at = (ayah, rest = {}) => ({ kind: 'ayah', ayah, note: '', tags: [], createdAt: 100, ...rest });

test('a new bookmark keeps its date, or without one takes the present', () => {
  const { additions } = mergeBookmarks([], [at(1), at(2, { createdAt: undefined })], 900);
  expect(additions).toEqual([at(1), at(2, { createdAt: 900 })]);
});

test('the user’s bookmark keeps its date, and gains tags and a missing note', () => {
  const theirs = at(1, { note: 'theirs', tags: ['HIFZ', 'Dua'], createdAt: 5 });
  expect(mergeBookmarks([at(1, { tags: ['Hifz'] })], [theirs], 900)).toEqual({
    foundCount: 1,
    additions: [at(1, { note: 'theirs', tags: ['Hifz', 'Dua'] })],
    replacements: [],
  });
});

test('another note is only offered, and a missing one is not', () => {
  const own = [at(1, { note: 'mine' }), at(2, { note: 'mine' })];
  const { additions, replacements } = mergeBookmarks(own, [at(1, { note: 'theirs' }), at(2)], 900);
  expect([additions, replacements]).toEqual([[], [at(1, { note: 'theirs' })]]);
});

test('a file’s several bookmarks of one place become one that loses nothing', () => {
  const found = [at(1, { note: 'one', tags: ['a'] }), at(1, { note: 'two', tags: ['b'], createdAt: 50 }), at(1)];
  expect(mergeBookmarks([], found, 900).additions).toEqual([
    at(1, { note: 'one\ntwo', tags: ['a', 'b'], createdAt: 50 }),
  ]);
});

test('rows are compared whatever the order of their keys', () => {
  const own = [
    { id: 'a', x: 1, y: [2] },
    { id: 'b', x: 1 },
  ];
  const found = [{ y: [2], x: 1, id: 'a' }, { id: 'b', x: 2 }, { id: 'c' }];
  expect(mergeRows(own, found)).toEqual({ foundCount: 3, additions: [found[2]], replacements: [found[1]] });
});

test('merging twice changes nothing, and takes no note unless allowed to', () => {
  const bookmark = fc.record({
    kind: fc.constantFrom('ayah', 'page'),
    ayah: fc.integer({ min: 1, max: 12 }),
    note: fc.constantFrom('', 'one', 'two'),
    tags: fc.subarray(['a', 'b', 'c']),
    createdAt: fc.nat(),
  });
  const ownBookmarks = fc.uniqueArray(bookmark, { selector: bookmarkId });
  fc.assert(
    fc.property(ownBookmarks, fc.array(bookmark), fc.boolean(), (own, found, mayReplace) => {
      const { additions, replacements } = mergeBookmarks(own, found, 1);
      const after = new Map(
        [...own, ...additions, ...(mayReplace ? replacements : [])].map((row) => [bookmarkId(row), row]),
      );
      const again = mergeBookmarks([...after.values()], found, 2);
      expect(again.additions).toEqual([]);
      expect(again.replacements).toHaveLength(mayReplace ? 0 : replacements.length);
      for (const { note, tags, ...mine } of own) {
        expect(after.get(bookmarkId(mine))).toMatchObject({ ...mine, ...(note && !mayReplace && { note }) });
        expect(after.get(bookmarkId(mine)).tags).toEqual(expect.arrayContaining(tags));
      }
    }),
    { seed: 7 },
  );
});
