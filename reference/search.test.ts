import { ayahKey } from '@/domain/quran/ayah';
import { quranSearch } from '@/domain/search/quran-search';
import { index } from '../test/search-assets';
import { readReference } from './reference-data';

const search = quranSearch(index);
const cases = readReference('samples/search-cases.json');

test('each search case finds all that it must, and nothing that it may not', () => {
  const failures = cases.flatMap(({ query, why, mustFind, mayAlsoFind }) => {
    const found = search(query)?.ayahs.map(ayahKey) ?? [];
    const missing = mustFind.filter((key) => !found.includes(key));
    const extra = found.filter((key) => !mustFind.includes(key) && !mayAlsoFind.includes(key));
    return missing.length + extra.length > 0 ? [{ query, why, missing, extra }] : [];
  });
  console.log(`Search cases: ${cases.length - failures.length} of ${cases.length}`);
  expect(cases.length).toBeGreaterThan(0);
  expect(failures).toEqual([]);
});
