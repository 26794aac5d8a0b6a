import { readFileSync } from 'node:fs';
import { toAyahId } from '@/domain/quran/ayah';
import { defaultTranslation, groupOf, TRANSLATION_IDS } from '@/domain/quran/translations';

const texts = (id) => JSON.parse(readFileSync(`assets/content/translations/${id}.dat`, 'utf8'));

test.each(TRANSLATION_IDS)('every ayah has its text from the %s package', (id) => {
  const packaged = JSON.parse(readFileSync(`node_modules/quran-json/dist/quran_${id}.json`, 'utf8')).flatMap(
    ({ verses }) => verses,
  );
  const ours = texts(id);
  const differing = packaged.flatMap(({ translation }, index) =>
    groupOf(ours, index + 1).text === translation.trim() ? [] : index + 1,
  );
  expect(differing).toEqual(id === 'en' ? [toAyahId(17, 61)] : []);
});

test('17:61 speaks of angels', () => {
  expect(texts('en')[toAyahId(17, 61) - 1]).toContain('the angels');
});

test('a Turkish text that covers several ayahs is kept once', () => {
  const ours = texts('tr');
  expect(ours.filter((text) => text === '').length).toBeGreaterThan(800);
  expect(ours.filter((text, index) => text && text === ours[index - 1])).toEqual([]);
});

test.each([
  [['de', 'tr', 'en'], 'tr'],
  [['ar'], 'en'],
  [[], 'en'],
])('a device in %j starts with %s', (languages, id) => {
  expect(defaultTranslation(languages)).toBe(id);
});
